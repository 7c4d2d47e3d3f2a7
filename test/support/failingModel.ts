import { getStandInRelease } from './modelStorage';
import { createScriptedEngine } from './scriptedLlama';

/** Device options for a model whose every reply comes from `respond`. */
export function createFailingModel(respond) {
  return { llama: createScriptedEngine(respond), getModelRelease: getStandInRelease };
}
