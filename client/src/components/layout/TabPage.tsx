import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PageTitle } from "../text/PageTitle";

interface Props {
  title: string;
  /** Shown at the end of the title bar. */
  actions?: ReactNode;
  children: ReactNode;
}

export function TabPage({ title, actions, children }: Props): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: top }}>
      <View className="min-h-14 flex-row flex-wrap content-center items-center pl-4 pr-2 pt-1">
        <PageTitle size={24} className="grow">
          {title}
        </PageTitle>
        {actions}
      </View>
      {children}
    </View>
  );
}
