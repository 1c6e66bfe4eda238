import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../text/AppText";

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
      <View className="min-h-14 flex-row flex-wrap items-center justify-between pl-4 pr-2 pt-1">
        <AppText role="heading" size={24} bold>
          {title}
        </AppText>
        <View className="max-w-full flex-row items-center">{actions}</View>
      </View>
      {children}
    </View>
  );
}
