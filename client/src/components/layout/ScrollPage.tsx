import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { OfflineNotice } from "../messages/Notices";
import { DoubleTapShield } from "./DoubleTapShield";

interface Props {
  children: ReactNode;
  /** The main action, which stays in view while the page scrolls. */
  footer?: ReactNode;
}

export function ScrollPage({ children, footer }: Props): ReactNode {
  return (
    <View className="flex-1">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-5 px-4 pb-6 pt-2"
      >
        <OfflineNotice />
        {children}
      </ScrollView>
      {footer && (
        <View className="border-t border-panel px-4 py-3">
          {footer}
          <DoubleTapShield />
        </View>
      )}
    </View>
  );
}
