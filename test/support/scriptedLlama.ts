import { guardContext } from '../../dev/llama/guardContext';
import { OWN_MODEL_NAME } from '../../src/requests/inference/modelSession';

const COMPLETE_RESULT = { text: '[]', stopped_eos: true, interrupted: false, truncated: false };

/**
 * An engine for tests of failures. `respond` returns the fields of each completion's result. A completion
 * whose promise never settles runs until it is stopped.
 */
export function createScriptedEngine(respond = (params) => ({}), modelName = OWN_MODEL_NAME) {
  const engine = {
    contextParams: [],
    completionParams: [],
    openContextCount: 0,
    isSupported: async () => true,
    async createContext(modelPath, params) {
      let interruptCompletion;
      engine.contextParams.push(params);
      engine.openContextCount += 1;
      return guardContext({
        modelName,
        async completion(completionParams) {
          engine.completionParams.push(completionParams);
          const interruption = new Promise((resolve) => (interruptCompletion = resolve));
          return { ...COMPLETE_RESULT, ...(await Promise.race([respond(completionParams), interruption])) };
        },
        stopCompletion: () => interruptCompletion({ text: '[', stopped_eos: false, interrupted: true }),
        async clearCache() {},
        async release() {
          engine.openContextCount -= 1;
        },
      });
    },
  };
  return engine;
}
