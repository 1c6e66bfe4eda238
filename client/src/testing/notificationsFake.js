// expo-notifications as its Kotlin and Swift modules behave, with Android 13's permission replies.
// On Android `pending` is only saved preferences; what rings is `alarms`, which the system owns.
const PERMISSIONS = {
  granted: { status: "granted", granted: true, canAskAgain: true },
  unasked: { status: "denied", granted: false, canAskAgain: true },
  denied: { status: "denied", granted: false, canAskAgain: false },
  switchedOff: { status: "denied", granted: true, canAskAgain: true },
};
const INEXACT_DELAY = 60 * 60 * 1000;
const MOST_ON_IOS = 64;

const phone = {};
const reset = () =>
  Object.assign(phone, {
    os: "ios",
    permission: "granted",
    answer: "granted",
    exactAlarms: true,
    /** Expo Go on Android has channels of its own, and refuses to make more. */
    inExpoGo: false,
    refusesToSchedule: false,
    channels: new Set(),
    pending: new Map(),
    alarms: new Map(),
    shown: [],
    listeners: new Set(),
    lastResponse: null,
  });
reset();

function present(request) {
  const asked = request.trigger?.channelId;
  const channel = phone.channels.has(asked) ? asked : "fallback";
  if (phone.permission === "granted") phone.shown.push({ ...request, channel, at: Date.now() });
}

function cancel(identifier) {
  phone.pending.delete(identifier);
  phone.alarms.delete(identifier);
}

function schedule(request) {
  const { identifier, trigger } = request;
  if (phone.os === "android") {
    if (trigger.date <= Date.now()) return cancel(identifier);
    phone.alarms.set(identifier, trigger.date + (phone.exactAlarms ? 0 : INEXACT_DELAY));
  } else {
    if (Math.floor(trigger.date / 1000) * 1000 <= Date.now())
      throw new Error("Time interval must be greater than 0");
    if (phone.pending.size === MOST_ON_IOS && !phone.pending.has(identifier)) return;
    phone.alarms.set(identifier, trigger.date);
  }
  phone.pending.set(identifier, request);
}

module.exports = {
  phone,
  reset,
  /** Shows the notifications whose alarm has gone off. */
  ring() {
    for (const [identifier, time] of phone.alarms) {
      if (time > Date.now()) continue;
      present(phone.pending.get(identifier));
      cancel(identifier);
    }
  },
  /** What Android does on a force-stop, and when "Alarms & reminders" is taken away. */
  dropAlarms: () => phone.alarms.clear(),
  tap(request) {
    phone.lastResponse = { notification: { request } };
    phone.listeners.forEach((listener) => listener(phone.lastResponse));
  },

  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler() {},
  async setNotificationChannelAsync(id) {
    if (phone.inExpoGo) throw new Error("Call to setNotificationChannelAsync has been rejected");
    phone.channels.add(id);
  },
  getPermissionsAsync: async () => PERMISSIONS[phone.permission],
  async requestPermissionsAsync() {
    const prompts = phone.os === "ios" || phone.inExpoGo || phone.channels.size > 0;
    if (phone.permission === "unasked" && prompts) phone.permission = phone.answer;
    return PERMISSIONS[phone.permission];
  },
  async scheduleNotificationAsync(input) {
    const request = JSON.parse(JSON.stringify(input));
    if (request.trigger?.type !== "date") return present(request);
    if (phone.refusesToSchedule) throw new Error("Failed to schedule the notification");
    schedule(request);
  },
  getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  cancelScheduledNotificationAsync: async (identifier) => cancel(identifier),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
};
