import type { Device } from '../../ports/device';
import type { ModelRelease, ModelStorage } from '../../ports/model';
import type { ModelProblem } from '../../schedule/modelInstall';
import { MODEL_FILE_NAME } from './installStates';

export const STALL_TIMEOUT_MS = 30_000;
const WATCHDOG_INTERVAL_MS = 1000;
const FREE_STORAGE_FACTOR = 1.2;

export type DownloadOutcome = 'completed' | 'cancelled' | ModelProblem;

interface DownloadOptions {
  device: Device;
  release: ModelRelease;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export function getRequiredFreeBytes(release: ModelRelease): number {
  return release.sizeBytes * FREE_STORAGE_FACTOR;
}

async function hasEnoughStorage(storage: ModelStorage, release: ModelRelease): Promise<boolean> {
  const freeBytes = await storage.getFreeBytes();
  return freeBytes === null || freeBytes > getRequiredFreeBytes(release);
}

async function matchesRelease(
  storage: ModelStorage,
  fileName: string,
  release: ModelRelease,
): Promise<boolean> {
  const file = (await storage.listFiles()).find(({ name }) => name === fileName);
  return file?.sizeBytes === release.sizeBytes && (await storage.computeSha256(fileName)) === release.sha256;
}

/** Resolves on a cancel or a stall without waiting for the native transfer, which may never settle. */
function transferFile(
  { device, release, signal, onProgress }: DownloadOptions,
  fileName: string,
): Promise<DownloadOutcome> {
  if (signal.aborted) return Promise.resolve('cancelled');
  const { modelStorage, lifecycle } = device;
  const transfer = new AbortController();
  let lastReceivedBytes = 0;
  let idleMs = 0;

  return new Promise((resolve) => {
    // It counts ticks rather than clock time, because a suspended app has not stalled.
    const watchdog = setInterval(() => {
      if (lifecycle.isInForeground()) idleMs += WATCHDOG_INTERVAL_MS;
      if (idleMs >= STALL_TIMEOUT_MS) finishTransfer('stalled');
    }, WATCHDOG_INTERVAL_MS);

    function finishTransfer(outcome: DownloadOutcome): void {
      clearInterval(watchdog);
      transfer.abort();
      resolve(outcome);
    }

    function handleProgress(receivedBytes: number): void {
      if (transfer.signal.aborted || receivedBytes === lastReceivedBytes) return;
      lastReceivedBytes = receivedBytes;
      idleMs = 0;
      if (receivedBytes > release.sizeBytes) finishTransfer('corrupt');
      else onProgress(receivedBytes);
    }

    function handleNativeResult(outcome: DownloadOutcome): void {
      if (!transfer.signal.aborted) return finishTransfer(outcome);
      // Android can miss an early abort and write the file afterwards. The next launch retries the deletion.
      modelStorage.deleteFile(fileName).catch(() => undefined);
    }

    signal.addEventListener('abort', () => finishTransfer('cancelled'));
    modelStorage
      .downloadFile({ url: release.url, fileName, signal: transfer.signal, onProgress: handleProgress })
      .then(
        () => handleNativeResult('completed'),
        () => handleNativeResult('transferFailed'),
      );
  });
}

async function downloadVerifiedFile(options: DownloadOptions): Promise<DownloadOutcome> {
  const { device, release, signal } = options;
  // Unique, so that an aborted transfer that is still running cannot write into this attempt's file.
  const partFileName = `${device.createId()}.part`;
  try {
    const outcome = await transferFile(options, partFileName);
    if (outcome !== 'completed') return outcome;
    if (!(await matchesRelease(device.modelStorage, partFileName, release))) return 'corrupt';
    if (signal.aborted) return 'cancelled';
    await device.modelStorage.deleteFile(MODEL_FILE_NAME);
    await device.modelStorage.renameFile(partFileName, MODEL_FILE_NAME);
    return 'completed';
  } finally {
    await device.modelStorage.deleteFile(partFileName);
  }
}

/** Leaves a verified `MODEL_FILE_NAME` when the outcome is `completed`, and no new file otherwise. */
export async function downloadRelease(options: DownloadOptions): Promise<DownloadOutcome> {
  const { device, release } = options;
  if (!(await hasEnoughStorage(device.modelStorage, release))) return 'storageFull';
  const outcome = await downloadVerifiedFile(options);
  if (outcome !== 'transferFailed') return outcome;
  // The native error does not tell a disk that filled up from a lost connection.
  return (await hasEnoughStorage(device.modelStorage, release)) ? outcome : 'storageFull';
}
