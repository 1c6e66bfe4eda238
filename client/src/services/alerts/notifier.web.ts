import { t } from "i18next";
import { showToast } from "../toast";
import type { Notifier, PermissionStatus, Push, PushMessage } from "./push";

// An open page shows alerts itself. The browser's permission only adds them for a hidden tab.

const handlers = new Set<(message: PushMessage) => void>();

function status(): PermissionStatus {
  // Over plain HTTP a browser denies without asking, which is no choice of the resident's.
  if (!isSecureContext || !("Notification" in window)) return "granted";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

function show({ title, body, message }: Push): void {
  const open = (): void => handlers.forEach((handler) => handler(message));
  const toast = (): void => showToast(`${title}\n${body}`, { label: t("alerts.open"), run: open });
  if (!document.hidden) return toast();
  document.addEventListener("visibilitychange", toast, { once: true });
  if (window.Notification?.permission !== "granted") return;
  try {
    new Notification(title, { body }).onclick = () => {
      document.removeEventListener("visibilitychange", toast);
      window.focus();
      open();
    };
  } catch {
    // Chrome on Android allows this only in a service worker; the toast is still waiting.
  }
}

export const notifier: Notifier = {
  permissionStatus: async () => status(),
  askPermission: async () => void (await Notification.requestPermission()),
  prepare: async () => status() !== "denied",
  show: async (push) => show(push),
  onOpen(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
};
