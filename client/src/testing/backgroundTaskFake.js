// expo-background-task and expo-task-manager. A registration outlives the app; a definition does not.
const system = { restricted: false, registered: new Set(), defined: new Map() };

module.exports = {
  system,
  /** The system wakes the app. Resolves with each task's result. */
  runTasks: () => Promise.all([...system.registered].map((name) => system.defined.get(name)())),

  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  defineTask: (name, task) => void system.defined.set(name, task),
  getStatusAsync: async () => (system.restricted ? 1 : 2),
  async registerTaskAsync(name) {
    if (!system.defined.has(name)) throw new Error(`Task '${name}' is not defined`);
    if (!system.restricted) system.registered.add(name);
  },
  unregisterTaskAsync: async (name) => void system.registered.delete(name),
};
