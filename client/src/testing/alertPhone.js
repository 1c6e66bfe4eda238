/* global jest */
// A phone on which the app's real services can be started and killed. Each start loads every
// module anew; the storage, the notifications and the registered tasks are the phone's and remain.
const storage = require("@react-native-async-storage/async-storage");
const { at, TEST_NOW } = require("@local-courses/core/testing/courses");
const { alertServer } = require("./alertServer");
const tasks = require("./backgroundTaskFake");
const notifications = require("./notificationsFake");

const settle = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

async function newPhone({ os = "android", version = 33 } = {}) {
  jest.useFakeTimers({ now: TEST_NOW });
  await storage.clear();
  Object.assign(notifications.reset(), { os });
  Object.assign(tasks.system, { restricted: false, registered: new Set() });
  const { phone: system } = notifications;
  const server = alertServer();
  const returns = new Set();

  function kill() {
    // Clearing the timers also winds the clock back.
    const now = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(now);
    jest.resetModules();
    [returns, system.listeners, tasks.system.defined].forEach((held) => held.clear());
  }

  function load() {
    kill();
    const parts = {
      "@react-native-async-storage/async-storage": storage,
      "expo-notifications": notifications,
      "expo-background-task": tasks,
      "expo-task-manager": tasks,
      "expo-intent-launcher": {
        ActivityAction: jest.requireActual("expo-intent-launcher").ActivityAction,
        startActivityAsync: async (...intent) => phone.intents.push(intent),
      },
      "expo-localization": { getLocales: () => [{ languageCode: "en" }] },
      "../services/serverAddress": { SERVER_URL: "http://127.0.0.1:9" },
      "../services/toast": { showToast: (text) => phone.toasts.push(text) },
      "../services/navigation": {
        navigationRef: { isReady: () => true, navigate: (...to) => phone.screens.push(to) },
      },
      "../services/foreground": {
        onReturnToApp: (listener) => (returns.add(listener), () => returns.delete(listener)),
      },
    };
    for (const [name, part] of Object.entries(parts)) jest.doMock(name, () => part);
    Object.defineProperties(require("react-native").Platform, {
      OS: { value: os },
      Version: { value: version },
    });
    const { AxiosError } = require("axios");
    require("../services/api").api.defaults.adapter = async (config) => {
      const response = server.answer(config);
      if (response && config.validateStatus(response.status)) return { ...response, config };
      throw new AxiosError("Refused", "", config, null, response);
    };
    require("../services/alerts/backgroundCheck");
  }

  const phone = {
    server,
    system,
    storage,
    toasts: [],
    screens: [],
    intents: [],
    kill,
    /** A module of the running app, by its path from `src`. */
    app: (path) => require(`../${path}`),
    async open() {
      load();
      await phone.app("services/startUp").startUp();
      phone.app("services/alerts/watchAlerts").watchAlerts();
      await settle();
    },
    async comeBack() {
      returns.forEach((listener) => listener());
      await settle();
    },
    /** The system starts the closed app for its background task. Resolves with the results. */
    async wake() {
      load();
      const results = tasks.runTasks();
      await settle();
      kill();
      return results;
    },
    async signIn() {
      await phone.app("services/account").authenticate("sign-in", {});
      phone.app("services/signInFlow").resumeInterrupted();
      await settle();
    },
    async follow({ id }, following = true) {
      phone.app("services/alerts/follows").setFollowing(id, following);
      await settle();
    },
    async refreshList() {
      await phone.app("services/queryClient").queryClient.refetchQueries({ queryKey: ["courses"] });
      await settle();
    },
    /** Moves to a time in January 2027, such as "11 10:00", and lets the due alarms ring. */
    goTo(time) {
      jest.setSystemTime(at(`2027-01-${time}`));
      notifications.ring();
    },
    /** When the system's alarms will go off, written as `goTo` takes them. */
    alarms: () =>
      [...system.alarms.values()].sort().map((time) => {
        const korean = new Date(Math.round(time / 60_000) * 60_000 + 9 * 3_600_000).toISOString();
        return `${korean.slice(8, 10)} ${korean.slice(11, 16)}`;
      }),
    shown: () => system.shown.map(({ content }) => content.body),
  };
  return phone;
}

module.exports = { newPhone, settle };
