import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory } from 'expo-sqlite';

export const MODEL_DIRECTORY_PATH = `${DocumentDirectoryPath}/models`;

/** iOS copies a file that another app opens to this directory. */
const INBOX_DIRECTORY_PATH = `${DocumentDirectoryPath}/Inbox`;

/**
 * Creates the data directories and keeps them out of iCloud Backup. It runs at each launch, because file
 * operations can reset the flag. Android ignores the option: its manifest turns backups off.
 */
export async function createPrivateDirectories(): Promise<void> {
  for (const path of [defaultDatabaseDirectory as string, MODEL_DIRECTORY_PATH]) {
    await mkdir(path, { NSURLIsExcludedFromBackupKey: true });
  }
}

export async function deleteTemporaryFiles(): Promise<void> {
  const entryPaths: string[] = [];
  // On Android the first two are one directory.
  for (const path of new Set([CachesDirectoryPath, TemporaryDirectoryPath, INBOX_DIRECTORY_PATH])) {
    if (await exists(path)) entryPaths.push(...(await readDir(path)).map((entry) => entry.path));
  }
  // All are started at once, so that one failed deletion does not prevent the others.
  await Promise.all(entryPaths.map((path) => unlink(path)));
}
