import { initLlama, installJsi } from 'llama.rn';

import type { LlamaContext, LlamaContextParams, LlamaEngine } from '../ports/llama';

async function isSupported(): Promise<boolean> {
  try {
    await installJsi();
    return true;
  } catch {
    return false;
  }
}

async function createContext(modelPath: string, params: LlamaContextParams): Promise<LlamaContext> {
  const context = await initLlama({
    ...params,
    model: modelPath,
    // A GPU takes longer to set up than the model takes to run, and Android's OpenCL backend can crash.
    devices: ['CPU'],
    n_gpu_layers: 0,
    n_parallel: 1,
    ctx_shift: false,
    flash_attn_type: 'off',
  });
  const metadata = context.model.metadata as Record<string, string | undefined>;
  return {
    modelName: metadata['general.name'] ?? '',
    completion: (completionParams) => context.completion(completionParams),
    stopCompletion: () => context.stopCompletion(),
    clearCache: () => context.clearCache(),
    release: () => context.release(),
  };
}

export const llamaEngine: LlamaEngine = { isSupported, createContext };
