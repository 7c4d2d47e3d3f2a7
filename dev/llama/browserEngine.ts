import { Wllama, WllamaAbortError } from '@wllama/wllama';

import type {
  CompletionParams,
  CompletionResult,
  LlamaContext,
  LlamaEngine,
  TokenProbabilities,
} from '../../src/ports/llama';
import { guardContext } from './guardContext';

const GGUF_MAGIC = 'GGUF';

export interface BrowserEngineOptions {
  /** Rejects when there is no such file. */
  readModel: (modelPath: string) => Promise<Blob>;
  /** Where the page's own server has `@wllama/wllama/esm/wasm/wllama.wasm`. */
  wasmUrl: string;
}

/** A choice as llama.cpp's server writes it with `post_sampling_probs`. */
interface ServerChoice {
  text?: string;
  message?: { content: string | null };
  finish_reason: string | null;
  logprobs: { content: { token: string; top_probs: { token: string; prob: number }[] }[] } | null;
}

function listTokenProbabilities({ logprobs }: ServerChoice): TokenProbabilities[] {
  return (logprobs?.content ?? []).map(({ token, top_probs }) => ({
    content: token,
    probs: top_probs.map((candidate) => ({ tok_str: candidate.token, prob: candidate.prob })),
  }));
}

function wrapWllama(wllama: Wllama): LlamaContext {
  let abortController = new AbortController();
  let isCacheValid = false;

  async function requestChoice(params: CompletionParams): Promise<ServerChoice> {
    const options = {
      cache_prompt: isCacheValid,
      post_sampling_probs: true,
      abortSignal: abortController.signal,
    };
    isCacheValid = true;
    const response =
      'messages' in params
        ? await wllama.createChatCompletion({
            ...params,
            ...options,
            chat_template_kwargs: { enable_thinking: false },
          })
        : await wllama.createCompletion({ ...params, ...options });
    return response.choices[0] as unknown as ServerChoice;
  }

  async function completion(params: CompletionParams): Promise<CompletionResult> {
    abortController = new AbortController();
    try {
      const choice = await requestChoice(params);
      return {
        text: choice.text ?? choice.message?.content ?? '',
        stopped_eos: choice.finish_reason === 'stop',
        interrupted: false,
        truncated: false,
        completion_probabilities: listTokenProbabilities(choice),
      };
    } catch (error) {
      if (!(error instanceof WllamaAbortError)) throw error;
      return { text: '', stopped_eos: false, interrupted: true, truncated: false };
    }
  }

  return {
    modelName: wllama.getModelMetadata().meta['general.name'] ?? '',
    completion,
    stopCompletion: () => abortController.abort(),
    async clearCache() {
      isCacheValid = false;
    },
    release: () => wllama.exit(),
  };
}

/** llama.cpp compiled to WebAssembly, in a worker of the page. */
export function createBrowserLlamaEngine({ readModel, wasmUrl }: BrowserEngineOptions): LlamaEngine {
  return {
    isSupported: async () => typeof WebAssembly === 'object',
    async createContext(modelPath, params) {
      const model = await readModel(modelPath);
      if ((await model.slice(0, GGUF_MAGIC.length).text()) !== GGUF_MAGIC)
        throw new Error('Failed to load model');
      const wllama = new Wllama({ default: wasmUrl }, { suppressNativeLog: true });
      // The default fetches a compatibility build from a CDN.
      wllama.setCompat(null);
      try {
        await wllama.loadModel([model], {
          ...params,
          n_threads: 1,
          n_gpu_layers: 0,
          n_parallel: 1,
          flash_attn: false,
          warmup: false,
        });
      } catch (error) {
        await wllama.exit();
        throw error;
      }
      return guardContext(wrapWllama(wllama));
    },
  };
}
