import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { CARD_SHADOW } from "../../theme/palette";

export function Card({ className = "", ...props }: Omit<ViewProps, "style">): ReactNode {
  return <View className={`rounded-md bg-panel ${className}`} style={CARD_SHADOW} {...props} />;
}
