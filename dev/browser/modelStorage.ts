import type { DownloadRequest, ModelRelease, ModelStorage, StoredFile } from '../../src/ports/model';
import { createBrowserLlamaEngine } from '../llama/browserEngine';
import { RELEASE_URL, WASM_URL } from './modelUrls';

/** Browsers have `move` in the origin private file system, and TypeScript's DOM types lack it. */
type MovableFileHandle = FileSystemFileHandle & { move: (newName: string) => Promise<void> };

async function openDirectory(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('models', { create: true });
}

async function openFile(fileName: string, options?: FileSystemGetFileOptions): Promise<MovableFileHandle> {
  return (await (await openDirectory()).getFileHandle(fileName, options)) as MovableFileHandle;
}

async function readFile(fileName: string): Promise<File> {
  return (await openFile(fileName)).getFile();
}

async function listFiles(): Promise<StoredFile[]> {
  const files: StoredFile[] = [];
  for await (const name of (await openDirectory()).keys()) {
    files.push({ name, sizeBytes: (await readFile(name)).size });
  }
  return files;
}

/** As on iOS, the file appears only when the transfer is complete. */
async function downloadFile({ url, fileName, signal, onProgress }: DownloadRequest): Promise<void> {
  const response = await fetch(url, { signal, cache: 'no-store' });
  if (!response.ok || !response.body) throw new Error(`HTTP ${response.status}`);
  let receivedBytes = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedBytes += chunk.length;
      onProgress(receivedBytes);
      controller.enqueue(chunk);
    },
  });
  const body = await new Response(response.body.pipeThrough(progressStream)).arrayBuffer();
  const writer = await (await openFile(fileName, { create: true })).createWritable();
  await writer.write(body);
  await writer.close();
}

/** The origin private file system, which survives a reload. */
export const modelStorage: ModelStorage = {
  async getFreeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
  listFiles,
  getPath: (fileName) => fileName,
  downloadFile,
  async computeSha256(fileName) {
    const digest = await crypto.subtle.digest('SHA-256', await (await readFile(fileName)).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  renameFile: async (fileName, newFileName) => (await openFile(fileName)).move(newFileName),
  async deleteFile(fileName) {
    await (await openDirectory()).removeEntry(fileName).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
};

export const llamaEngine = createBrowserLlamaEngine({ readModel: readFile, wasmUrl: WASM_URL });

export async function getModelRelease(): Promise<ModelRelease> {
  return (await fetch(RELEASE_URL, { cache: 'no-store' })).json();
}
