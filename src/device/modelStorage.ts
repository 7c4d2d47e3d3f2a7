import { hash } from '@dr.pogodin/react-native-fs';
import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';

import type { DownloadRequest, ModelRelease, ModelStorage } from '../ports/model';
import { MODEL_DIRECTORY_PATH } from './directories';

const MODEL_DIRECTORY_URI = `file://${MODEL_DIRECTORY_PATH}`;

function getFile(fileName: string): File {
  return new File(MODEL_DIRECTORY_URI, fileName);
}

function getPath(fileName: string): string {
  return `${MODEL_DIRECTORY_PATH}/${fileName}`;
}

async function downloadFile({ url, fileName, signal, onProgress }: DownloadRequest): Promise<void> {
  const task = File.createDownloadTask(url, getFile(fileName), {
    signal,
    // An iOS background session retries a dead connection without ever reporting it.
    sessionType: 'foreground',
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  await task.downloadAsync();
}

export const modelStorage: ModelStorage = {
  // iOS can return null, although the type says otherwise.
  getFreeBytes: async () => Paths.availableDiskSpace ?? null,
  listFiles: async () =>
    new Directory(MODEL_DIRECTORY_URI).list().map(({ name, size }) => ({ name, sizeBytes: size ?? 0 })),
  getPath,
  downloadFile,
  // expo-file-system offers only MD5, and blocks JavaScript while it computes one.
  computeSha256: (fileName) => hash(getPath(fileName), 'sha256'),
  renameFile: (fileName, newFileName) => getFile(fileName).move(getFile(newFileName)),
  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};

/** plugins/withModelRelease.ts validates the release and writes it to `extra` at build time. */
export async function getModelRelease(): Promise<ModelRelease | null> {
  return (Constants.expoConfig?.extra?.modelRelease as ModelRelease | undefined) ?? null;
}
