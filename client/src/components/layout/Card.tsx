import { CARD_SHADOW } from "@local-courses/core/look/palette";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

interface Props extends Omit<ViewProps, "style"> {
  /** An outline in place of the fill, for something that is over. */
  quiet?: boolean;
}

export function Card({ quiet, className = "", ...props }: Props): ReactNode {
  const look = quiet ? "border border-panel" : "bg-panel";
  return (
    <View
      className={`rounded-md ${look} ${className}`}
      style={quiet ? undefined : CARD_SHADOW}
      {...props}
    />
  );
}
