import { describeModel } from '../../../plugins/withModelRelease';
import { startModelServer } from '../../../test/support/modelServer';
import { openTestStore } from '../../../test/support/testStore';
import { readModelInstall } from '../../db/modelInstallTable';
import { deleteAllData } from '../deleteAllData';
import { openStore } from '../startup';
import { STALL_TIMEOUT_MS } from './downloadRelease';
import { cancelDownload, deleteModel, downloadModel } from './installThunks';
import { selectAiAvailability } from './modelSelectors';

const MODEL_BYTES = Buffer.alloc(100_000, 'GGUF');
const INSTALLED_FILES = [{ name: 'model.gguf', sizeBytes: MODEL_BYTES.length }];

let server;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout', 'clearTimeout'] });
  server = await startModelServer(MODEL_BYTES);
});

afterEach(() => {
  server.close();
  jest.useRealTimers();
});

async function openModelStore(seed = {}, overrides = {}) {
  const getModelRelease = async () => describeModel(MODEL_BYTES, server.url);
  const { store, device } = await openTestStore(seed, { getModelRelease, ...overrides });
  return { store, device, storage: device.modelStorage, getInstall: () => store.getState().model.install };
}

/** Resolves once half of the file has arrived and the server has gone silent. */
async function startStalledDownload() {
  const context = await openModelStore();
  server.behavior = 'stall';
  const download = context.store.dispatch(downloadModel());
  while (context.getInstall().progress < 0.5) await new Promise(setImmediate);
  return { ...context, download };
}

async function getInstallAfterRestart(device) {
  return (await openStore(device)).getState().model.install;
}

describe('download', () => {
  test('a verified file is ready after a restart', async () => {
    const { store, device, storage } = await openModelStore();
    await store.dispatch(downloadModel());

    expect(await getInstallAfterRestart(device)).toMatchObject({ state: 'ready', localPath: 'model.gguf' });
    expect(await storage.listFiles()).toEqual(INSTALLED_FILES);
  });

  test.each([
    ['serverError', 'transferFailed'],
    ['droppedConnection', 'transferFailed'],
    ['shortFile', 'corrupt'],
    ['wrongBytes', 'corrupt'],
    ['captivePortal', 'corrupt'],
    ['endlessBody', 'corrupt'],
  ])('%s fails as %s and leaves no file', async (behavior, problem) => {
    const { store, storage, getInstall } = await openModelStore();
    server.behavior = behavior;
    await store.dispatch(downloadModel());

    expect(getInstall()).toMatchObject({ state: 'failed', problem });
    expect(await storage.listFiles()).toEqual([]);
  });

  test('a retry succeeds after a failure', async () => {
    const { store, getInstall } = await openModelStore();
    server.behavior = 'droppedConnection';
    await store.dispatch(downloadModel());
    server.behavior = 'complete';
    await store.dispatch(downloadModel());

    expect(getInstall()).toMatchObject({ state: 'ready', problem: null });
  });

  test('a stall fails after the timeout and leaves no file', async () => {
    const { storage, getInstall, download } = await startStalledDownload();
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);
    await download;

    expect(getInstall()).toMatchObject({ state: 'failed', problem: 'stalled' });
    expect(await storage.listFiles()).toEqual([]);
  });

  test('time in the background does not count as a stall', async () => {
    const { device, getInstall } = await startStalledDownload();
    device.lifecycle.enterBackground();
    jest.advanceTimersByTime(STALL_TIMEOUT_MS * 2);
    device.lifecycle.enterForeground();
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS / 2);

    expect(getInstall().state).toBe('downloading');
  });

  test('a slow transfer that keeps progressing does not stall', async () => {
    const { store, storage, getInstall } = await openModelStore();
    storage.downloadFile = ({ onProgress }) => {
      let receivedBytes = 0;
      setInterval(() => onProgress((receivedBytes += 1)), STALL_TIMEOUT_MS / 2);
      return new Promise(() => undefined);
    };
    void store.dispatch(downloadModel());
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS * 3);

    expect(getInstall().state).toBe('downloading');
  });

  test('a cancel gives absent and leaves no file', async () => {
    const { store, storage, getInstall } = await startStalledDownload();
    await store.dispatch(cancelDownload());

    expect(getInstall()).toMatchObject({ state: 'absent', progress: 0 });
    expect(await storage.listFiles()).toEqual([]);
  });

  test('a file that arrives after a missed cancel is deleted', async () => {
    const { store, storage } = await openModelStore();
    const { downloadFile } = storage;
    let nativeTransfer;
    storage.downloadFile = (request) => {
      void store.dispatch(cancelDownload());
      nativeTransfer = downloadFile({ ...request, signal: new AbortController().signal });
      return nativeTransfer;
    };
    await store.dispatch(downloadModel());
    await nativeTransfer;

    expect(await storage.listFiles()).toEqual([]);
  });

  test('the screen stays awake only while downloading', async () => {
    const { store, device } = await startStalledDownload();
    expect(device.lifecycle.isKeptAwake).toBe(true);
    await store.dispatch(cancelDownload());
    expect(device.lifecycle.isKeptAwake).toBe(false);
  });

  test('a double tap sends one request', async () => {
    const { store } = await openModelStore();
    await Promise.all([store.dispatch(downloadModel()), store.dispatch(downloadModel())]);

    expect(server.requestCount).toBe(1);
  });

  test.each([
    [120_000, 'storageFull', 0],
    [120_001, null, 1],
    [null, null, 1],
  ])('with %s free bytes the problem is %s after %s requests', async (freeBytes, problem, requestCount) => {
    const { store, storage, getInstall } = await openModelStore();
    storage.freeBytes = freeBytes;
    await store.dispatch(downloadModel());

    expect([getInstall().problem, server.requestCount]).toEqual([problem, requestCount]);
  });

  test('a database error after the transfer fails and leaves no file', async () => {
    const { store, device, storage, getInstall } = await openModelStore();
    device.sql.beforeStatement = () => {
      if (server.requestCount > 0) throw new Error('database or disk is full');
    };
    await store.dispatch(downloadModel());

    expect(getInstall()).toMatchObject({ state: 'failed', problem: 'storageFull' });
    expect(await storage.listFiles()).toEqual([]);
  });

  test('downloading turns AI on', async () => {
    const { store } = await openModelStore({ settings: { aiEnabled: false } });
    await store.dispatch(downloadModel());

    expect(selectAiAvailability(store.getState())).toBe('ready');
  });

  test.each([
    ['a build without a release', { getModelRelease: async () => null }],
    ['an unsupported device', { llama: { isSupported: async () => false } }],
  ])('%s starts no download', async (_name, overrides) => {
    const { store, getInstall } = await openModelStore({}, overrides);
    await store.dispatch(downloadModel());

    expect([getInstall().state, server.requestCount]).toEqual(['absent', 0]);
  });
});

describe('launch', () => {
  test('an interrupted download becomes failed and its partial file is deleted', async () => {
    const { device, storage } = await startStalledDownload();
    expect(await storage.listFiles()).toHaveLength(1);
    await openStore(device);

    expect(await readModelInstall(device.sql)).toMatchObject({ state: 'failed', problem: 'interrupted' });
    expect(await storage.listFiles()).toEqual([]);
  });

  test('ready without its file becomes absent', async () => {
    const { device, storage } = await openModelStore({ hasModel: true });
    await storage.deleteFile('model.gguf');

    expect(await getInstallAfterRestart(device)).toMatchObject({ state: 'absent', problem: null });
  });

  test('a release with another checksum removes the installed file', async () => {
    const { device, storage } = await openModelStore({ hasModel: true });
    device.getModelRelease = async () => describeModel(Buffer.alloc(MODEL_BYTES.length), server.url);

    expect(await getInstallAfterRestart(device)).toMatchObject({ state: 'absent', problem: 'outdated' });
    expect(await storage.listFiles()).toEqual([]);
  });
});

describe('delete', () => {
  test('removes the file and stays absent after a restart', async () => {
    const { store, device, storage } = await openModelStore({ hasModel: true });
    await store.dispatch(deleteModel());

    expect(await storage.listFiles()).toEqual([]);
    expect((await getInstallAfterRestart(device)).state).toBe('absent');
  });

  test('deleting all data stops a running download', async () => {
    const { store, storage, getInstall, download } = await startStalledDownload();
    await store.dispatch(deleteAllData());
    await download;

    expect(getInstall().state).toBe('absent');
    expect(await storage.listFiles()).toEqual([]);
  });
});
