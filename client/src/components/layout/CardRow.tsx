import { CARD_SHADOW } from "@local-courses/core/look/palette";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

export interface CardEdges {
  first: boolean;
  last: boolean;
}

export const edgesAt = (index: number, count: number): CardEdges => ({
  first: index === 0,
  last: index === count - 1,
});

interface Props extends CardEdges, Omit<ViewProps, "style"> {
  /** An outline in place of the fill, for something that is over. */
  quiet?: boolean;
}

/** One row of a card whose rows are items of a long list, and so are drawn one by one. */
export function CardRow({ first, last, quiet, className = "", ...props }: Props): ReactNode {
  const corners = `${first ? "rounded-t-md" : "border-t"} ${last ? "rounded-b-md" : ""}`;
  const outline = `border-x border-t border-panel ${last ? "border-b" : ""}`;
  return (
    <View className={`overflow-hidden px-4 ${last ? "pb-1" : ""}`}>
      <View
        className={`${corners} ${quiet ? outline : "border-canvas bg-panel"} ${className}`}
        style={quiet ? undefined : CARD_SHADOW}
        {...props}
      />
    </View>
  );
}
