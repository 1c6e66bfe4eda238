import { AccessibilityInfo, Keyboard } from "react-native";
import Toast from "react-native-toast-message";

export interface ToastAction {
  label: string;
  run(): void;
}

export function showToast(message: string, action?: ToastAction): void {
  // On Android the library would leave the toast under the keyboard.
  const position = Keyboard.isVisible() ? "top" : "bottom";
  Toast.show({ position, text1: message, props: { action }, visibilityTime: action ? 8000 : 4000 });
  AccessibilityInfo.announceForAccessibility(message);
}
