import type {
  CompletionParams,
  CompletionResult,
  LlamaContext,
  LlamaContextParams,
  LlamaEngine,
} from '../../ports/llama';
import { RequestError } from '../failure';
import { WARM_UP_PARAMS } from './generalModel';

export const REQUEST_TIMEOUT_MS = 20_000;

/** The `general.name` of our own model. Any other file is treated as a general instruction-tuned model. */
export const OWN_MODEL_NAME = 'shift-reader';

/** Our model attends in both directions over its prompt, so the prompt must fit one batch or llama.cpp aborts. */
export const OWN_CONTEXT_PARAMS: LlamaContextParams = {
  n_ctx: 768,
  n_batch: 768,
  n_ubatch: 768,
  n_threads: 1,
};

/** A stop is noticed only between batches, so a slow model gets small ones. */
const GENERAL_CONTEXT_PARAMS: LlamaContextParams = { n_ctx: 3072, n_batch: 64, n_ubatch: 64 };

/** llama.rn returns the probabilities of every token of a context's life with each result. */
export const MAX_TOKENS_PER_CONTEXT = 300;

export interface LoadedModel {
  isGeneral: boolean;
  /** Rejects when the completion is stopped or runs out of context. */
  runCompletion(params: CompletionParams): Promise<CompletionResult>;
  clearCache(): Promise<void>;
}

export interface ModelSessionOptions {
  engine: LlamaEngine;
  modelPath: string;
  /** Awaited before and after each load, so that a native crash in between leaves a persisted mark. */
  onLoadingChange?: (isLoading: boolean) => Promise<void> | void;
  timeoutMs?: number;
}

/** A queued or running task. Its caller has already been rejected once `failure` is set. */
interface Job {
  failure: RequestError | null;
  reject: (error: unknown) => void;
}

/** Owns the llama context: loads it on demand and gives it to one task at a time. */
export class ModelSession {
  private context: LlamaContext | null = null;
  private contextParams = OWN_CONTEXT_PARAMS;
  private tokenCount = 0;
  private queue: Promise<unknown> = Promise.resolve();
  private readonly jobs = new Set<Job>();
  private runningJob: Job | null = null;

  constructor(private readonly options: ModelSessionOptions) {}

  /** The timeout starts once the model is loaded. An abort or a timeout rejects at once. */
  runTask<Result>(task: (model: LoadedModel) => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    return new Promise((resolve, reject) => {
      const job: Job = { failure: null, reject };
      const cancelJob = (): void => this.failJob(job, new RequestError('cancelled', 'signal was aborted'));
      if (signal?.aborted) return cancelJob();
      signal?.addEventListener('abort', cancelJob);
      this.jobs.add(job);
      void this.enqueue(async () => {
        await this.runJob(job, task).then(resolve, reject);
        this.jobs.delete(job);
        signal?.removeEventListener('abort', cancelJob);
        if (this.tokenCount > MAX_TOKENS_PER_CONTEXT) await this.renewContext();
      });
    });
  }

  /** Loads the model ahead of a request. A failure is left for that request to report. */
  async preloadModel(): Promise<void> {
    await this.runTask(async () => undefined).catch(() => undefined);
  }

  /** Cancels every task and frees the model. A later task loads it again. */
  release(): Promise<void> {
    for (const job of this.jobs) this.failJob(job, new RequestError('cancelled', 'session was released'));
    return this.enqueue(() => this.releaseContext());
  }

  private enqueue(action: () => Promise<void>): Promise<void> {
    const result = this.queue.then(action);
    this.queue = result.catch(() => undefined);
    return result;
  }

  private async runJob<Result>(job: Job, task: (model: LoadedModel) => Promise<Result>): Promise<Result> {
    throwIfFailed(job);
    const context = this.context ?? (await this.loadContext());
    throwIfFailed(job);
    const { timeoutMs = REQUEST_TIMEOUT_MS } = this.options;
    const timer = setTimeout(
      () => this.failJob(job, new RequestError('timeout', `no result within ${timeoutMs} ms`)),
      timeoutMs,
    );
    this.runningJob = job;
    try {
      return await task({
        isGeneral: context.modelName !== OWN_MODEL_NAME,
        runCompletion: (params) => this.runCompletion(job, context, params),
        clearCache: () => context.clearCache(),
      });
    } finally {
      clearTimeout(timer);
      this.runningJob = null;
    }
  }

  private async runCompletion(
    job: Job,
    context: LlamaContext,
    params: CompletionParams,
  ): Promise<CompletionResult> {
    throwIfFailed(job);
    const result = await context.completion(params).catch((cause: unknown) => {
      throw new RequestError('invalidOutput', 'completion failed', { cause });
    });
    this.tokenCount = result.completion_probabilities?.length ?? 0;
    if (result.interrupted || result.truncated) {
      throw new RequestError('invalidOutput', 'completion was interrupted or truncated');
    }
    return result;
  }

  private failJob(job: Job, failure: RequestError): void {
    job.failure ??= failure;
    job.reject(failure);
    if (job === this.runningJob) void this.stopCompletion();
  }

  private async stopCompletion(): Promise<void> {
    try {
      await this.context?.stopCompletion();
    } catch {
      // llama.rn throws when the context is already gone, and then nothing is running.
    }
  }

  private async loadContext(): Promise<LlamaContext> {
    const { engine, modelPath, onLoadingChange } = this.options;
    try {
      await onLoadingChange?.(true);
      this.context = await engine.createContext(modelPath, this.contextParams);
      // The kind of model is known only once its file is open.
      const params = this.context.modelName === OWN_MODEL_NAME ? OWN_CONTEXT_PARAMS : GENERAL_CONTEXT_PARAMS;
      if (params !== this.contextParams) {
        this.contextParams = params;
        await this.releaseContext();
        this.context = await engine.createContext(modelPath, params);
      }
      if (params === GENERAL_CONTEXT_PARAMS) await this.context.completion(WARM_UP_PARAMS);
      return this.context;
    } catch (cause) {
      throw new RequestError('loadFailed', `cannot load modelPath ${modelPath}`, { cause });
    } finally {
      await onLoadingChange?.(false);
    }
  }

  private async renewContext(): Promise<void> {
    await this.releaseContext();
    await this.loadContext();
  }

  private async releaseContext(): Promise<void> {
    const { context } = this;
    this.context = null;
    this.tokenCount = 0;
    await context?.release();
  }
}

function throwIfFailed(job: Job): void {
  if (job.failure) throw job.failure;
}
