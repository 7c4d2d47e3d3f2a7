import { fork } from 'node:child_process';
import type { Socket } from 'node:net';
import { join } from 'node:path';

interface HostMessage {
  callId: number;
  result?: unknown;
  errorMessage?: string;
  isQueued?: true;
}

/** llama.node runs in a child process, because it logs every call and can crash on a damaged file. */
export class NodeHostClient {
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
