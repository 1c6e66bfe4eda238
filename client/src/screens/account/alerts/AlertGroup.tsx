import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { RowGroup } from "../../../components/layout/RowGroup";
import { Loaded } from "../../../components/messages/Loaded";
import { AppText } from "../../../components/text/AppText";
import { SectionTitle } from "../../../components/text/Titles";

interface Props<Item> {
  title: string;
  query: ComponentProps<typeof Loaded<Item[]>>["query"];
  empty: string;
  rows(items: Item[]): ReactNode;
  /** Goes under the rows. */
  children?: ReactNode;
}

export function AlertGroup<Item>({ title, query, empty, rows, children }: Props<Item>): ReactNode {
  return (
    <View className="gap-2">
      <SectionTitle>{title}</SectionTitle>
      <Loaded query={query}>
        {(items) =>
          items.length > 0 ? (
            <RowGroup>{rows(items)}</RowGroup>
          ) : (
            <AppText tone="inkSoft">{empty}</AppText>
          )
        }
      </Loaded>
      {children}
    </View>
  );
}
