/** The subset of llama.rn that the app uses. Field names are llama.rn's. */
export interface LlamaEngine {
  /** False where the native library is missing, as on 32-bit Android. */
  isSupported(): Promise<boolean>;
  /** Rejects when `modelPath` is missing or is not a model. */
  createContext(modelPath: string, params: LlamaContextParams): Promise<LlamaContext>;
}

export interface LlamaContextParams {
  n_ctx: number;
  n_batch: number;
  n_ubatch: number;
  /** Absent lets the engine choose. */
  n_threads?: number;
}

export interface LlamaContext {
  /** The file's `general.name`. */
  readonly modelName: string;
  /**
   * Reuses the cached tokens that the prompt shares with the previous call. Rejects while another
   * completion runs and when the prompt exceeds `n_ctx`.
   */
  completion(params: CompletionParams): Promise<CompletionResult>;
  /** Makes a running completion resolve with `interrupted`. Throws synchronously after `release`. */
  stopCompletion(): Promise<void> | void;
  clearCache(): Promise<void>;
  release(): Promise<void>;
}

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** All are required, because llama.rn carries an omitted value over from the previous call. */
export interface SamplingParams {
  temperature: number;
  top_k: number;
  top_p: number;
  min_p: number;
  n_probs: number;
  seed: number;
}

/** `messages` go through the file's chat template; `prompt` is used as it is. */
export type CompletionParams = ({ prompt: string } | { messages: ChatMessage[]; enable_thinking: false }) &
  SamplingParams & { grammar: string; n_predict: number };

/** A generated token and the top candidates for its position, after temperature is applied. */
export interface TokenProbabilities {
  content: string;
  probs: { tok_str: string; prob: number }[];
}

export interface CompletionResult {
  text: string;
  /** False when the output was cut short by a stop, by `n_predict` or by a full context. */
  stopped_eos: boolean;
  interrupted: boolean;
  truncated: boolean;
  /** Every token of the context's life so far, end-of-sequence tokens included. */
  completion_probabilities?: TokenProbabilities[];
}
