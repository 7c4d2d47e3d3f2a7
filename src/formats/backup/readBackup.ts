import Joi from 'joi';

import { endsNextDay } from '../../schedule/times';
import type { UserTableName } from '../../schedule/userRows';
import { parseJsonFile } from '../jsonFile';
import { RefusalError } from '../refusal';
import {
  assertListedId,
  assertShiftTimes,
  assertVersion,
  collectUniqueIds,
  parseValue,
  quoteValue,
} from '../validation';
import { type Backup, BACKUP_FORMAT_VERSION, listColumnValues } from './backupFile';
import { BACKUP_TABLE_NAMES, COLUMN_SCHEMAS, SETTING_SCHEMAS } from './backupSchemas';

export const MAX_BACKUP_MEGABYTES = 200;

const TABLE_SCHEMA = Joi.object({ columns: Joi.array().items(Joi.string()).unique(), rows: Joi.array() });

const BACKUP_SCHEMA = Joi.object<Backup>({
  createdAt: COLUMN_SCHEMAS.shifts.createdAt,
  // A setting that a later release adds is absent from earlier backups.
  settings: Joi.object(SETTING_SCHEMAS).fork(Object.keys(SETTING_SCHEMAS), (schema) => schema.optional()),
  tables: Joi.object(Object.fromEntries(BACKUP_TABLE_NAMES.map((name) => [name, TABLE_SCHEMA]))),
});

/** Parses in place, and each distinct value once: years of shifts repeat few dates, times and people. */
function parseColumnValues(backup: Backup, name: UserTableName): void {
  const { columns, rows } = backup.tables[name];
  rows.forEach((values, rowIndex) => {
    if (Array.isArray(values) && values.length === columns.length) return;
    throw new RefusalError({ type: 'invalidValue', path: `${name}[${rowIndex}]`, value: quoteValue(values) });
  });
  for (const [column, schema] of Object.entries<Joi.Schema>(COLUMN_SCHEMAS[name])) {
    const columnIndex = columns.indexOf(column);
    if (columnIndex === -1) throw new RefusalError({ type: 'missingKey', path: `${name}.${column}` });
    const parsedValues = new Map<unknown, unknown>();
    rows.forEach((values, rowIndex) => {
      const value = values[columnIndex];
      if (!parsedValues.has(value))
        parsedValues.set(value, parseValue(value, schema, `${name}[${rowIndex}].${column}`));
      values[columnIndex] = parsedValues.get(value);
    });
  }
}

function assertReferences(backup: Backup): void {
  const assertListed = (ids: (string | null)[], listName: UserTableName, path: string): void => {
    const listedIds = new Set([null, ...listColumnValues(backup, listName, 'id')]);
    for (const id of ids) assertListedId(id, listedIds, path);
  };
  assertListed(listColumnValues(backup, 'shifts', 'employeeId'), 'employees', 'shifts.employeeId');
  assertListed(listColumnValues(backup, 'shifts', 'roleId'), 'roles', 'shifts.roleId');
  assertListed(listColumnValues(backup, 'needs', 'presetId'), 'presets', 'needs.presetId');
  assertListed(listColumnValues(backup, 'needs', 'roleId'), 'roles', 'needs.roleId');
  assertListed(
    listColumnValues(backup, 'employeeLinks', 'employeeId'),
    'employees',
    'employeeLinks.employeeId',
  );
}

function assertTimesOfShifts(backup: Backup): void {
  const starts = listColumnValues(backup, 'shifts', 'start');
  const ends = listColumnValues(backup, 'shifts', 'end');
  const midnightFlags = listColumnValues(backup, 'shifts', 'crossesMidnight');
  listColumnValues(backup, 'shifts', 'kind').forEach((kind, index) => {
    const [start, end] = [starts[index] ?? null, ends[index] ?? null];
    const path = `shifts[${index}]`;
    assertShiftTimes({ kind, start, end }, path);
    const crossesMidnight = start !== null && end !== null && endsNextDay({ start, end });
    if (midnightFlags[index] === crossesMidnight) return;
    throw new RefusalError({
      type: 'invalidValue',
      path: `${path}.crossesMidnight`,
      value: String(!crossesMidnight),
    });
  });
}

/** Throws a `RefusalError` for a file that is not a valid backup. */
export function readBackup(bytes: Uint8Array): Backup {
  const json = parseJsonFile(bytes);
  assertVersion(json, 'backupVersion', BACKUP_FORMAT_VERSION);
  const backup = parseValue(json, BACKUP_SCHEMA);
  for (const name of BACKUP_TABLE_NAMES) {
    parseColumnValues(backup, name);
    collectUniqueIds(listColumnValues(backup, name, 'id'), name);
  }
  assertReferences(backup);
  assertTimesOfShifts(backup);
  const knownSettings = Object.entries(backup.settings).filter(([key]) =>
    Object.hasOwn(SETTING_SCHEMAS, key),
  );
  return { ...backup, settings: Object.fromEntries(knownSettings) };
}
