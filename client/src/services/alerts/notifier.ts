import * as Notifications from "expo-notifications";
import { t } from "i18next";
import { Platform } from "react-native";
import type { Notifier, PermissionStatus, Push, PushMessage } from "./push";

const CHANNEL_ID = "alerts";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/**
 * Android shows nothing, not even its permission prompt, before a channel exists. Expo Go may
 * refuse to make one; the library then uses a default channel of its own.
 */
async function openChannel(): Promise<{ channelId: string } | null> {
  if (Platform.OS !== "android") return null;
  const channel = { name: t("shell.alerts"), importance: Notifications.AndroidImportance.HIGH };
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, channel).then(
    () => ({ channelId: CHANNEL_ID }),
    () => null,
  );
}

async function permissionStatus(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") return "granted";
  // Android 13 says "denied" before it has asked, and `granted` with notifications switched off.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function askPermission(): Promise<void> {
  await openChannel();
  await Notifications.requestPermissionsAsync();
}

async function post(
  { title, body, message }: Push,
  identifier?: string,
  date?: number,
): Promise<void> {
  const channel = await openChannel();
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true, data: { message } },
    trigger: date
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date, ...channel }
      : channel,
  });
}

export const notifier: Notifier = {
  permissionStatus,
  askPermission,
  async prepare() {
    if ((await permissionStatus()) === "undetermined") await askPermission();
    return (await permissionStatus()) === "granted";
  },
  show: (push, key) => post(push, key),
  onOpen(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      const message = response?.notification.request.content.data?.message;
      if (!message) return;
      Notifications.clearLastNotificationResponse();
      handler(message as PushMessage);
    }
    // The tap that launched the app came before anything could listen.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  schedule: {
    pending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    add: (key, push, at) => post(push, key, at),
    cancel: (key) => Notifications.cancelScheduledNotificationAsync(key),
  },
};
