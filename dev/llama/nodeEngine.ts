import type { LlamaContext, LlamaContextParams, LlamaEngine } from '../../src/ports/llama';
import { guardContext } from './guardContext';
import { NodeHostClient } from './nodeHostClient';

async function createContext(modelPath: string, params: LlamaContextParams): Promise<LlamaContext> {
  const host = new NodeHostClient();
  const options = {
    ...params,
    model: modelPath,
    n_threads: 1,
    n_gpu_layers: 0,
    ctx_shift: false,
    // The prebuilt addon has no half-precision instructions, which phones have. An 8-bit cache halves its time.
    flash_attn_type: 'on',
    cache_type_k: 'q8_0',
    cache_type_v: 'q8_0',
  };
  const modelName = await host.callMethod<string>('loadModel', options).catch((cause: unknown) => {
    host.killProcess();
    throw new Error('Failed to load model', { cause });
  });
  return guardContext({
    modelName,
    // llama.node's default for `xtc_probability` drops the best token one time in ten. llama.rn's is 0.
    completion: (completionParams) =>
      host.callMethod('completion', { ...completionParams, xtc_probability: 0 }),
    stopCompletion: () => host.callMethod('stopCompletion'),
    clearCache: () => host.callMethod('clearCache'),
    release: async () => host.killProcess(),
  });
}

/** llama.cpp in Node, on one thread. `modelPath` is a path on this computer. */
export const nodeLlamaEngine: LlamaEngine = { isSupported: async () => true, createContext };
