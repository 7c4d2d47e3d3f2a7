import { openDatabase, runTransaction } from '../../src/db/database';
import { readSnapshot } from '../../src/db/readSnapshot';
import { readSettings, writeSettings } from '../../src/db/settingsTable';
import { writeChangeSet } from '../../src/db/writeChangeSet';
import type { SqlConnection } from '../../src/ports/sql';
import { Draft } from '../../src/schedule/draft';
import { type EmployeePatch, insertEmployeeRow } from '../../src/schedule/edits/employeeRows';
import { insertShiftRow, type NewShift } from '../../src/schedule/edits/shiftRows';
import type { Settings } from '../../src/schedule/settings';
import type { Need, Preset, Role } from '../../src/schedule/types';

const SEED_TIMESTAMP = '2027-01-01T00:00:00.000Z';

/** Starting data. An employee's id is their name unless given. */
export interface Seed {
  settings?: Partial<Settings>;
  employees?: (string | (EmployeePatch & { name: string; id?: string }))[];
  shifts?: NewShift[];
  presets?: Preset[];
  roles?: Role[];
  needs?: Need[];
  /** Starts with the released model installed. The caller does that with `seedModel`. */
  hasModel?: boolean;
}

/** Fills a new database and marks onboarding as done. Resolves false for a used one, which it leaves alone. */
export async function seedDatabase(sql: SqlConnection, seed: Seed, createId: () => string): Promise<boolean> {
  await openDatabase(sql);
  if ((await readSettings(sql)).onboarded) return false;

  const draft = new Draft(await readSnapshot(sql, {}), { now: SEED_TIMESTAMP, createId });
  for (const employee of seed.employees ?? []) {
    const fields = typeof employee === 'string' ? { name: employee } : employee;
    insertEmployeeRow(draft, { id: fields.name, ...fields });
  }
  for (const shift of seed.shifts ?? []) insertShiftRow(draft, shift);
  for (const table of ['presets', 'roles', 'needs'] as const) {
    for (const row of seed[table] ?? []) draft.putRow(table, row);
  }
  await runTransaction(sql, async () => {
    await writeChangeSet(sql, draft.getChangeSet());
    await writeSettings(sql, { onboarded: true, teamId: createId(), ...seed.settings });
  });
  return true;
}
