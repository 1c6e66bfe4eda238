import type { BadgeKind } from "@local-courses/core/look/badges";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "./AppText";

const FILLS = {
  urgent: "border-urgentEdge bg-urgent",
  open: "border-open bg-open",
  soon: "border-soon bg-soon",
  plain: "border-canvas bg-canvas",
};

export function Badge({ label, kind = "plain" }: { label: string; kind?: BadgeKind }): ReactNode {
  return (
    <View className={`max-w-full rounded-sm border px-1.5 ${FILLS[kind]}`}>
      <AppText size={14} bold tone={kind === "plain" ? "ink" : "onBadge"}>
        {label}
      </AppText>
    </View>
  );
}
