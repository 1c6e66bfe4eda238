import * as Notifications from "expo-notifications";
import { t } from "i18next";
import type { Notifier, PermissionStatus, Push, PushMessage } from "./push";

const channelId = "alerts";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows nothing, not even its permission prompt, before a channel exists. */
const ensureChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: t("shell.alerts"),
    importance: Notifications.AndroidImportance.HIGH,
  });

async function permissionStatus(): Promise<PermissionStatus> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === "granted") return "granted";
  // Android 13 says "denied" before it has asked, and `granted` with notifications switched off.
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function askPermission(): Promise<void> {
  await ensureChannel();
  await Notifications.requestPermissionsAsync();
}

async function post(
  { title, body, message }: Push,
  request: Omit<Notifications.NotificationRequestInput, "content">,
  revision = "",
): Promise<void> {
  await ensureChannel();
  const content = { title, body, sound: true, data: { message, revision } };
  await Notifications.scheduleNotificationAsync({ ...request, content });
}

export const notifier: Notifier = {
  permissionStatus,
  askPermission,
  async prepare() {
    if ((await permissionStatus()) === "undetermined") await askPermission();
    return (await permissionStatus()) === "granted";
  },
  show: (push) => post(push, { trigger: { channelId } }),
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
    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return new Map(
        requests.map(({ identifier, content }) => [identifier, content.data?.revision]),
      );
    },
    add(identifier, push, { at, revision }) {
      const type = Notifications.SchedulableTriggerInputTypes.DATE;
      return post(push, { identifier, trigger: { type, date: at, channelId } }, revision);
    },
    cancel: (key) => Notifications.cancelScheduledNotificationAsync(key),
  },
};
