import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";

const FILLS = { urgent: "bg-urgent", open: "bg-open", soon: "bg-soon", plain: "bg-canvas" };
export type BadgeKind = keyof typeof FILLS;

export function Badge({ label, kind = "plain" }: { label: string; kind?: BadgeKind }): ReactNode {
  return (
    <View className={`max-w-full rounded-sm px-2 py-0.5 ${FILLS[kind]}`}>
      <AppText size={14} bold tone={kind === "plain" ? "ink" : "onBadge"}>
        {label}
      </AppText>
    </View>
  );
}
