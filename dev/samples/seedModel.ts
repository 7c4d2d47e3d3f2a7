import { writeModelInstall } from '../../src/db/modelInstallTable';
import type { ModelRelease, ModelStorage } from '../../src/ports/model';
import type { SqlConnection } from '../../src/ports/sql';
import { createReadyInstall, MODEL_FILE_NAME } from '../../src/store/model/installStates';

/** Leaves the file and the row as a finished download does. */
export async function seedModel(
  sql: SqlConnection,
  storage: ModelStorage,
  release: ModelRelease,
): Promise<void> {
  await storage.downloadFile({
    url: release.url,
    fileName: MODEL_FILE_NAME,
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
  await writeModelInstall(sql, createReadyInstall(release));
}
