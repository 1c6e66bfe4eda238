// expo-notifications, with Android 13's permission replies and iOS's limits on scheduling.
const PERMISSIONS = {
  granted: { status: "granted", granted: true, canAskAgain: true },
  unasked: { status: "denied", granted: false, canAskAgain: true },
  denied: { status: "denied", granted: false, canAskAgain: false },
  switchedOff: { status: "denied", granted: true, canAskAgain: true },
};

const listeners = new Set();
const phone = {};
const reset = () =>
  Object.assign(phone, {
    permission: "granted",
    answer: "granted",
    channels: new Set(),
    pending: new Map(),
    shown: [],
    lastResponse: null,
  });
reset();

module.exports = {
  phone,
  reset,
  /** Shows the pending notifications whose time has come. */
  ring() {
    for (const request of phone.pending.values()) {
      if (request.trigger.date > Date.now()) continue;
      phone.pending.delete(request.identifier);
      phone.shown.push(request);
    }
  },
  tap(request) {
    phone.lastResponse = { notification: { request } };
    listeners.forEach((listener) => listener(phone.lastResponse));
  },

  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => phone.channels.add(id),
  getPermissionsAsync: async () => PERMISSIONS[phone.permission],
  async requestPermissionsAsync() {
    if (phone.permission === "unasked" && phone.channels.size > 0) phone.permission = phone.answer;
    return PERMISSIONS[phone.permission];
  },
  async scheduleNotificationAsync(input) {
    const request = JSON.parse(JSON.stringify(input));
    const { identifier, trigger } = request;
    if (!phone.channels.has(trigger.channelId)) throw new Error("No such channel");
    if (trigger.type !== "date") return void phone.shown.push(request);
    if (Math.floor(trigger.date / 1000) * 1000 <= Date.now())
      throw new Error("Time interval must be greater than 0");
    if (phone.pending.size < 64 || phone.pending.has(identifier))
      phone.pending.set(identifier, request);
  },
  getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  cancelScheduledNotificationAsync: async (identifier) => void phone.pending.delete(identifier),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
