/** The native sides of expo-task-manager and of both background libraries. What is registered outlives a launch. */
export class Scheduler {
  tasks = new Map();
  #manager;
  #finished;

  modules(emitting) {
    const register = (taskType) => async (taskName, options) =>
      void this.tasks.set(taskName, { taskName, taskType, options });
    this.#manager = emitting({
      __expo_module_name__: 'ExpoTaskManager',
      EVENT_NAME: 'execute',
      isTaskRegisteredAsync: async (name) => this.tasks.has(name),
      getRegisteredTasksAsync: async () => [...this.tasks.values()],
      unregisterTaskAsync: async (name) => void this.tasks.delete(name),
      notifyTaskFinishedAsync: async (_name, { result }) => this.#finished(result),
    });
    return {
      ExpoTaskManager: this.#manager,
      ExpoBackgroundFetch: { registerTaskAsync: register('backgroundFetch') },
      ExpoBackgroundTask: { registerTaskAsync: register('expo-background-task'), getStatusAsync: async () => 2 },
    };
  }

  /** Runs the registered task, and resolves to what it tells the system. */
  run() {
    const [taskName] = this.tasks.keys();
    return new Promise((resolve) => {
      this.#finished = resolve;
      this.#manager.emit('execute', { executionInfo: { eventId: '1', taskName } });
    });
  }
}
