import { readRoster } from '../../src/formats/roster/readRoster';
import { writeRosterFile } from '../../src/formats/roster/writeRoster';
import {
  compareImportModes,
  DEFAULT_IMPORT_CHOICES,
  importSchedule,
} from '../../src/schedule/import/importSchedule';
import { previewEdit } from '../../src/store/editThunks';
import { toJsonBytes } from './rosterJson';
import { MONDAY } from './seeds';
import { openTestStore, readAllRows } from './testStore';

/** The roster file that a test store would share. */
export async function exportRoster({ device, store }, options = {}) {
  const { teamId, senderLabel } = store.getState().settings;
  const { employees, shifts } = await readAllRows(device.sql);
  const exportedAt = device.getNow().toISOString();
  return writeRosterFile({
    firstDate: MONDAY,
    employees,
    shifts,
    includesNotes: false,
    exportedAt,
    teamId,
    senderLabel,
    ...options,
  });
}

/** `file` is an outgoing file, the JSON of a roster, or an `IncomingSchedule`. */
function toSchedule(file) {
  return file.range ? file : readRoster(file.bytes ?? toJsonBytes(file));
}

/** A test store that imports. `merge` and `replace` resolve the number of differences of each type. */
export async function openImportingStore(seed = {}, options = {}) {
  const testStore = await openTestStore(seed, options);
  const importFile = async (file, mode, choices) => {
    const plan = await testStore.commit(
      importSchedule(toSchedule(file), mode, { ...DEFAULT_IMPORT_CHOICES, ...choices }),
    );
    expect(plan.errors).toEqual([]);
    const countsByType = {};
    for (const { type } of plan.result.differences) countsByType[type] = (countsByType[type] ?? 0) + 1;
    return countsByType;
  };
  return {
    ...testStore,
    merge: (file, choices) => importFile(file, 'merge', choices),
    replace: (file, choices) => importFile(file, 'replace', choices),
    compare: async (file) =>
      (await testStore.store.dispatch(previewEdit(compareImportModes(toSchedule(file))))).result,
    readAllRows: () => readAllRows(testStore.device.sql),
    readNames: async () => (await readAllRows(testStore.device.sql)).employees.map(({ name }) => name).sort(),
  };
}
