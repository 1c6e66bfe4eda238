import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { SectionTitle } from "../text/Titles";
import { Card } from "./Card";

interface Props extends Pick<ViewProps, "role"> {
  title?: string;
  children: ReactNode;
}

/** A titled card of rows with a divider between them. */
export function RowGroup({ title, role, children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View className="gap-2">
      {title && <SectionTitle>{title}</SectionTitle>}
      <Card role={role} aria-label={role && title}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="mx-4 h-px bg-canvas" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
