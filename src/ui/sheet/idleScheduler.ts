export interface IdleScheduler {
  /** Runs `task` in the first idle period outside a pause. Returns a function that cancels it. */
  scheduleTask: (task: () => void) => () => void;
  /** Replaces any earlier pause. */
  pauseTasks: (durationMs: number) => void;
  /** Ends the pause for the tasks that are scheduled afterwards. */
  clearPause: () => void;
}

export function createIdleScheduler(): IdleScheduler {
  let resumeTime = 0;
  return {
    scheduleTask(task) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      let idleHandle = requestIdleCallback(runUnlessPaused);

      function runUnlessPaused(): void {
        const remainingMs = resumeTime - performance.now();
        if (remainingMs <= 0) return task();
        timer = setTimeout(() => {
          idleHandle = requestIdleCallback(runUnlessPaused);
        }, remainingMs);
      }

      return () => {
        cancelIdleCallback(idleHandle);
        clearTimeout(timer);
      };
    },
    pauseTasks(durationMs) {
      resumeTime = performance.now() + durationMs;
    },
    clearPause() {
      resumeTime = 0;
    },
  };
}
