// Stands in for both expo-task-manager and expo-background-task.
const defined = new Map();
const registered = new Set();

module.exports = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  defineTask: (name, work) => void defined.set(name, work),
  registerTaskAsync: async (name) => void registered.add(name),
  unregisterTaskAsync: async (name) => void registered.delete(name),
  /** For tests only: runs what is registered, as the system would, and gives the results. */
  runBackgroundTasks: () => Promise.all([...registered].map((name) => defined.get(name)())),
};
