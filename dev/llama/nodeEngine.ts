import { open } from 'node:fs/promises';

import { loadModel, toggleNativeLog } from '@fugood/llama.node';

import type { CompletionResult, LlamaContext, LlamaContextParams, LlamaEngine } from '../../src/ports/llama';
import { assertGgufMagic, GGUF_MAGIC_LENGTH, guardContext } from './guardContext';

async function readFirstBytes(path: string): Promise<Uint8Array> {
  const file = await open(path);
  try {
    return (await file.read(Buffer.alloc(GGUF_MAGIC_LENGTH), 0, GGUF_MAGIC_LENGTH)).buffer;
  } finally {
    await file.close();
  }
}

async function createContext(modelPath: string, params: LlamaContextParams): Promise<LlamaContext> {
  assertGgufMagic(await readFirstBytes(modelPath));
  // Routes llama.cpp's load log to JavaScript listeners, of which there are none.
  await toggleNativeLog(true);
  const context = await loadModel({
    ...params,
    model: modelPath,
    n_threads: 1,
    n_gpu_layers: 0,
    ctx_shift: false,
    flash_attn_type: 'off',
  });
  const metadata = context.getModelInfo().metadata as Record<string, string | undefined>;

  return guardContext({
    modelName: metadata['general.name'] ?? '',
    async completion(completionParams) {
      // llama.node's default for `xtc_probability` drops the best token one time in ten. llama.rn's is 0.
      const result = await context.completion({ ...completionParams, xtc_probability: 0 });
      if (result.context_full && result.tokens_predicted === 0) throw new Error('Context is full');
      // The addon returns llama.rn's fields, but its typings omit some.
      return result as typeof result & CompletionResult;
    },
    stopCompletion: () => context.stopCompletion(),
    clearCache: async () => context.clearCache(),
    release: () => context.release(),
  });
}

/** llama.cpp in Node, on one thread. `modelPath` is a path on this computer. */
export const nodeLlamaEngine: LlamaEngine = { isSupported: async () => true, createContext };
