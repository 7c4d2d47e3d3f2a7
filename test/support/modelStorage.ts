import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { isAbsolute, join } from 'node:path';

import { describeModel, RELEASED_MODEL_PATH } from '../../plugins/withModelRelease';

const rootDirectory = join(tmpdir(), `shift-scheduler-${randomUUID()}`);
globalThis.afterAll?.(() => fs.rmSync(rootDirectory, { recursive: true, force: true }));

let releasedModel;

/** The released file, with its path on this computer as `url`. */
export async function getModelRelease() {
  releasedModel ??= describeModel(fs.readFileSync(RELEASED_MODEL_PATH), RELEASED_MODEL_PATH);
  return releasedModel;
}

/** A small file that is no model, for tests that never run one. */
export async function getStandInRelease() {
  return describeModel(fs.readFileSync(__filename), __filename);
}

/** As on Android: it writes straight to `path`, leaves a partial file, and never settles after an abort. */
function downloadOverHttp({ url, signal, onProgress }, path) {
  return new Promise((resolve, reject) => {
    const rejectUnlessAborted = (error) => signal.aborted || reject(error);
    const request = get(url, { agent: false }, (response) => {
      response.on('error', rejectUnlessAborted);
      if (response.statusCode !== 200) return reject(new Error(`HTTP ${response.statusCode}`));
      fs.writeFileSync(path, '');
      response.on('data', (chunk) => {
        if (signal.aborted) return;
        fs.appendFileSync(path, chunk);
        onProgress(fs.statSync(path).size);
      });
      response.on('end', resolve);
    });
    request.on('error', rejectUnlessAborted);
    signal.addEventListener('abort', () => request.destroy());
  });
}

/** Real files in a temporary directory. A `url` that is a local path is copied. */
export function createTestModelStorage() {
  const directory = join(rootDirectory, randomUUID());
  const getPath = (fileName) => join(directory, fileName);
  const storage = {
    freeBytes: 8e9,
    getFreeBytes: async () => storage.freeBytes,
    async listFiles() {
      const names = fs.existsSync(directory) ? fs.readdirSync(directory) : [];
      return Array.from(names, (name) => ({ name, sizeBytes: fs.statSync(getPath(name)).size }));
    },
    getPath,
    async downloadFile(request) {
      fs.mkdirSync(directory, { recursive: true });
      if (isAbsolute(request.url)) fs.copyFileSync(request.url, getPath(request.fileName));
      else await downloadOverHttp(request, getPath(request.fileName));
    },
    computeSha256: async (fileName) =>
      createHash('sha256')
        .update(fs.readFileSync(getPath(fileName)))
        .digest('hex'),
    async renameFile(fileName, newFileName) {
      if (fs.existsSync(getPath(newFileName))) throw new Error('Destination already exists');
      fs.renameSync(getPath(fileName), getPath(newFileName));
    },
    deleteFile: async (fileName) => fs.rmSync(getPath(fileName), { force: true }),
  };
  return storage;
}
