import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";
import type { ToastAction } from "../../services/toast";
import { useToastLift } from "../../stores/toastLift";
import { Button } from "../controls/Button";
import { AppText } from "../text/AppText";

const ABOVE_TAB_BAR = 84;

function Message({
  text1,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  return (
    <View
      role="alert"
      className="w-11/12 flex-row flex-wrap items-center justify-between gap-2 rounded-md bg-ink px-4 py-3"
      // The library fixes its own offset as a toast appears, and the bar may come after.
      style={{ marginBottom: useToastLift() }}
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
  );
}

const LAYOUTS: ToastConfig = { success: (toast) => toast.isVisible && <Message {...toast} /> };

export function Toasts(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast config={LAYOUTS} topOffset={top + 8} bottomOffset={bottom + ABOVE_TAB_BAR} />;
}
