import type { ReactNode } from "react";
import { View } from "react-native";

/** A thin bar above content that stays visible. It keeps its place when idle, so nothing shifts. */
export function RefreshBar({ active }: { active: boolean }): ReactNode {
  return <View aria-hidden className={`h-0.5 ${active ? "bg-accent" : "bg-transparent"}`} />;
}
