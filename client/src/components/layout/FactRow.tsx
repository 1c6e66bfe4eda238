import type { Fact } from "@local-courses/core/wording/formats";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "../text/AppText";

/** A row of a `RowGroup` that states one fact. At large text the value moves under its label. */
export function FactRow({ label, value, note }: Fact): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-4 px-4 py-3">
      <AppText tone="inkSoft">{label}</AppText>
      <AppText bold>{value}</AppText>
      {note ? (
        <AppText size={14} tone="inkSoft" className="w-full">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
