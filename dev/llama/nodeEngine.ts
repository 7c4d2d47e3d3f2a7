import { fork } from 'node:child_process';
import type { Socket } from 'node:net';
import { join } from 'node:path';

import type { LlamaContext, LlamaContextParams, LlamaEngine } from '../../src/ports/llama';
import { guardContext } from './guardContext';

interface HostMessage {
  callId: number;
  result?: unknown;
  errorMessage?: string;
  isQueued?: true;
}

/** llama.node runs in a child process, because it logs every call and can crash on a damaged file. */
class Host {
  private readonly child = fork(join(__dirname, 'nodeHost.js'), {
    stdio: ['pipe', 'ignore', 'ignore', 'ipc'],
    env: { ...process.env, UV_THREADPOOL_SIZE: '1', UV_USE_IO_URING: '0' },
    execArgv: [],
  });
  private readonly pendingCalls = new Map<number, (message: Partial<HostMessage>) => void>();
  private callCount = 0;

  constructor() {
    this.child.on('message', (message: HostMessage) => {
      if (message.isQueued) this.child.stdin?.write('\n');
      else this.pendingCalls.get(message.callId)?.(message);
    });
    this.child.on('exit', (exitCode, signal) => {
      for (const settleCall of this.pendingCalls.values())
        settleCall({ errorMessage: `llama.node exited with ${exitCode ?? signal}` });
    });
    // Only a pending call keeps this process alive.
    this.child.unref();
    (this.child.stdin as Socket).unref();
  }

  callMethod<Result>(method: string, params?: object): Promise<Result> {
    const callId = ++this.callCount;
    return new Promise((resolve, reject) => {
      const settleCall = ({ result, errorMessage }: Partial<HostMessage>): void => {
        this.pendingCalls.delete(callId);
        if (this.pendingCalls.size === 0) this.child.channel?.unref();
        if (errorMessage === undefined) resolve(result as Result);
        else reject(new Error(errorMessage));
      };
      this.pendingCalls.set(callId, settleCall);
      this.child.channel?.ref();
      this.child.send(
        { callId, method, params },
        (error) => error && settleCall({ errorMessage: error.message }),
      );
    });
  }

  killProcess(): void {
    this.child.kill();
  }
}

async function createContext(modelPath: string, params: LlamaContextParams): Promise<LlamaContext> {
  const host = new Host();
  const options = {
    ...params,
    model: modelPath,
    n_threads: 1,
    n_gpu_layers: 0,
    ctx_shift: false,
    flash_attn_type: 'off',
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
