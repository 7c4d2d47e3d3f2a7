import type { LlamaContext } from '../../src/ports/llama';

/** Makes a stand-in fail as llama.rn does when it is busy or has been released. */
export function guardContext(context: LlamaContext): LlamaContext {
  let runningCompletion: Promise<unknown> | null = null;
  let isReleased = false;

  function assertAlive(): void {
    if (isReleased) throw new Error('Context not found');
  }

  function assertIdle(): void {
    assertAlive();
    if (runningCompletion) throw new Error('Context is busy');
  }

  return {
    modelName: context.modelName,
    async completion(params) {
      assertIdle();
      const completion = context.completion(params);
      runningCompletion = completion.catch(() => undefined);
      try {
        return await completion;
      } finally {
        runningCompletion = null;
      }
    },
    stopCompletion() {
      assertAlive();
      if (runningCompletion) void context.stopCompletion();
    },
    async clearCache() {
      assertIdle();
      await context.clearCache();
    },
    async release() {
      if (isReleased) return;
      isReleased = true;
      if (runningCompletion) await Promise.all([context.stopCompletion(), runningCompletion]);
      await context.release();
    },
  };
}
