import { getStandInRelease } from '../../../test/support/modelStorage';
import { openTestStore } from '../../../test/support/testStore';
import { OWN_MODEL_NAME } from '../../requests/inference/modelSession';
import { openStore } from '../startup';
import { clearLoadCrash, deleteModel } from './installThunks';
import { selectAiAvailability } from './modelSelectors';
import { getModelSession, setAiEnabled } from './sessionThunks';

function createCountingEngine() {
  const engine = {
    contextCount: 0,
    isSupported: async () => true,
    async createContext() {
      engine.contextCount += 1;
      return { modelName: OWN_MODEL_NAME, release: async () => (engine.contextCount -= 1) };
    },
  };
  return engine;
}

function openStoreWithModel() {
  return openTestStore(
    { hasModel: true },
    { llama: createCountingEngine(), getModelRelease: getStandInRelease },
  );
}

async function loadModel(store) {
  await (await store.dispatch(getModelSession())).preloadModel();
}

/** A native crash looks like a load that never returns. Resolves with the device to restart on. */
async function crashWhileLoading() {
  const { store, device } = await openStoreWithModel();
  await new Promise((resolve) => {
    device.llama.createContext = () => new Promise(() => resolve());
    void loadModel(store);
  });
  return device;
}

test('the model is not loaded at launch', async () => {
  const { store, device } = await openStoreWithModel();

  expect(selectAiAvailability(store.getState())).toBe('ready');
  expect(device.llama.contextCount).toBe(0);
});

test('two requests share one loaded model', async () => {
  const { store, device } = await openStoreWithModel();
  await Promise.all([loadModel(store), loadModel(store)]);

  expect(device.llama.contextCount).toBe(1);
});

test.each([
  ['entering the background', ({ device }) => device.lifecycle.enterBackground()],
  ['a memory warning', ({ device }) => device.lifecycle.emitMemoryWarning()],
  ['turning AI off', ({ store }) => store.dispatch(setAiEnabled(false))],
  ['deleting the model', ({ store }) => store.dispatch(deleteModel())],
])('%s releases the model', async (_name, triggerRelease) => {
  const { store, device } = await openStoreWithModel();
  await loadModel(store);
  await triggerRelease({ store, device });
  await new Promise(setImmediate);

  expect(device.llama.contextCount).toBe(0);
});

test('turning AI off gives no session', async () => {
  const { store } = await openStoreWithModel();
  await store.dispatch(setAiEnabled(false));

  expect(await store.dispatch(getModelSession())).toBeNull();
});

test('turning AI off keeps the file', async () => {
  const { store, device } = await openStoreWithModel();
  await store.dispatch(setAiEnabled(false));

  expect(await device.modelStorage.listFiles()).toHaveLength(1);
});

test('a finished load is not reported as a crash', async () => {
  const { store, device } = await openStoreWithModel();
  await loadModel(store);

  expect(selectAiAvailability((await openStore(device)).getState())).toBe('ready');
});

test('a crash while loading blocks loading at every later launch', async () => {
  const device = await crashWhileLoading();
  await openStore(device);
  const store = await openStore(device);

  expect(selectAiAvailability(store.getState())).toBe('crashed');
  expect(await store.dispatch(getModelSession())).toBeNull();
});

test('clearing the crash allows loading again', async () => {
  const device = await crashWhileLoading();
  await (await openStore(device)).dispatch(clearLoadCrash());

  expect(selectAiAvailability((await openStore(device)).getState())).toBe('ready');
});

test('the model loads when the crash mark cannot be written', async () => {
  const { store, device } = await openStoreWithModel();
  device.sql.beforeStatement = () => {
    throw new Error('database or disk is full');
  };
  await loadModel(store);

  expect(device.llama.contextCount).toBe(1);
});
