import type { RowChange, Rows, TableName } from './types';

export const TABLE_NAMES = [
  'employees',
  'shifts',
  'presets',
  'roles',
  'needs',
  'templates',
  'employeeLinks',
  'importRecords',
] as const satisfies readonly TableName[];

/** Every row that one user action changes, before and after. */
export type ChangeSet = { [Table in TableName]: RowChange<Rows[Table]>[] };

export function buildChangeSet(
  getChanges: <Table extends TableName>(table: Table) => RowChange<Rows[Table]>[],
): ChangeSet {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, getChanges(table)])) as ChangeSet;
}

export function invertChangeSet(changes: ChangeSet): ChangeSet {
  return buildChangeSet((table) =>
    changes[table].map(({ before, after }) => ({ before: after, after: before })),
  );
}

export function isChangeSetEmpty(changes: ChangeSet): boolean {
  return TABLE_NAMES.every((table) => changes[table].length === 0);
}

/** Returns `rows` itself when nothing changed, so that memoised selectors keep their results. */
export function applyRowChanges<Row extends { id: string }>(
  rows: Row[],
  changes: readonly RowChange<Row>[],
): Row[] {
  if (changes.length === 0) return rows;
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  for (const { before, after } of changes) {
    if (after) rowsById.set(after.id, after);
    else if (before) rowsById.delete(before.id);
  }
  return [...rowsById.values()];
}
