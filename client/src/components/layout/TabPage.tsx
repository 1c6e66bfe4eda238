import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PageTitle } from "../text/Titles";

interface Props {
  title: string;
  /** Shown at the end of the title bar. */
  actions?: ReactNode;
  /** Shows a thin bar above the content, which keeps its place when idle so that nothing shifts. */
  fetching?: boolean;
  children: ReactNode;
}

export function TabPage({ title, actions, fetching, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: top }}>
      <View className="min-h-14 flex-row flex-wrap content-center items-center pl-4 pr-2 pt-1">
        <PageTitle size={24} className="grow">
          {title}
        </PageTitle>
        {actions}
      </View>
      <View aria-hidden className={`h-0.5 ${fetching ? "bg-accent" : "bg-transparent"}`} />
      {children}
    </View>
  );
}
