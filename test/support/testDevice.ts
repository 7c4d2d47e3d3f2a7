import { randomUUID } from 'node:crypto';

import { nodeLlamaEngine } from '../../dev/llama/nodeEngine';
import { seedDatabase } from '../../dev/samples/seed';
import { seedModel } from '../../dev/samples/seedModel';
import { SimulatedRecognizer } from '../../dev/speech/simulatedRecognizer';
import { createTestLifecycle } from './lifecycle';
import { createTestModelStorage, getModelRelease, getStandInRelease } from './modelStorage';
import { MONDAY_MORNING } from './seeds';
import { openTestConnection } from './sqlite';
import { createTestInbox } from './testInbox';
import { createTestOutbox } from './testOutbox';

/** A device of stand-ins that records what the app showed. Without `seed` it is a fresh install. */
export async function createTestDevice(seed, { now = MONDAY_MORNING, ...overrides } = {}) {
  const sql = await openTestConnection();
  if (seed) await seedDatabase(sql, seed, randomUUID);
  const device = {
    sql,
    now,
    notices: [],
    openDialog: null,
    openDatabase: async () => sql,
    getNow: () => new Date(device.now),
    createId: randomUUID,
    getLocale: () => ({
      languageCodes: ['en'],
      region: 'GB',
      currency: 'GBP',
      uses24HourClock: true,
      weekStartsOnSunday: false,
    }),
    showDialog: (request) =>
      new Promise((resolve) => {
        device.openDialog = { ...request, resolve };
      }),
    showNotice: (notice) => device.notices.push(notice),
    playSelectionHaptic: () => undefined,
    lifecycle: createTestLifecycle(),
    inbox: createTestInbox(),
    outbox: createTestOutbox(),
    speech: new SimulatedRecognizer(),
    llama: nodeLlamaEngine,
    modelStorage: createTestModelStorage(),
    getModelRelease: seed?.hasModel ? getModelRelease : getStandInRelease,
    deleteTemporaryFiles: async () => undefined,
    ...overrides,
  };
  if (seed?.hasModel) await seedModel(sql, device.modelStorage, await device.getModelRelease());
  return device;
}
