import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export interface ToastAction {
  label: string;
  run(): void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ text1: message, props: { action }, visibilityTime: action ? 8000 : 4000 });
  AccessibilityInfo.announceForAccessibility(message);
}
