import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import type { ToastAction } from "../../services/toast";
import { Button } from "../controls/Button";
import { AppText } from "../text/AppText";

const ABOVE_TAB_BAR = 84;

const LAYOUTS: ToastConfig = {
  success: ({
    text1,
    isVisible,
    hide,
    props: { action },
  }: ToastConfigParams<{ action?: ToastAction }>) =>
    isVisible && (
      <View
        role="alert"
        className="w-11/12 flex-row flex-wrap items-center justify-between gap-2 rounded-md bg-ink px-4 py-3"
      >
        <AppText tone="canvas">{text1}</AppText>
        {action && (
          <Button
            label={action.label}
            onPress={() => {
              hide();
              action.run();
            }}
          />
        )}
      </View>
    ),
};

export function Toasts(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast config={LAYOUTS} topOffset={top + 8} bottomOffset={bottom + ABOVE_TAB_BAR} />;
}
