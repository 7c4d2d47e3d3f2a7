import isEqual from 'fast-deep-equal';

import { buildChangeSet, type ChangeSet, TABLE_NAMES } from './changeSet';
import { groupBy } from './groupBy';
import type { Finding } from './rules/finding';
import type { Snapshot } from './snapshot';
import type { IsoDate, RowChange, Rows, Shift, TableName, Timestamp } from './types';

type RowMaps = { [Table in TableName]: Map<string, Rows[Table]> };
type ChangeMaps = { [Table in TableName]: Map<string, RowChange<Rows[Table]>> };

export interface DraftEnvironment {
  now: Timestamp;
  createId: () => string;
}

/** A working copy of a snapshot. Planners change it, and it records the ChangeSet. */
export class Draft {
  readonly now: Timestamp;
  readonly createId: () => string;
  /** Side effects that the end state does not show, such as the work that an Off removed. */
  readonly sideEffects: Finding[] = [];

  private readonly rows: RowMaps;
  private readonly changes: ChangeMaps;
  private readonly shiftsByEmployee: Map<string | null, Shift[]>;

  constructor(snapshot: Snapshot, { now, createId }: DraftEnvironment) {
    this.now = now;
    this.createId = createId;
    this.rows = Object.fromEntries(
      TABLE_NAMES.map((table) => [table, new Map(snapshot[table].map((row) => [row.id, row]))]),
    ) as RowMaps;
    this.changes = Object.fromEntries(TABLE_NAMES.map((table) => [table, new Map()])) as ChangeMaps;
    this.shiftsByEmployee = groupBy(snapshot.shifts, (shift) => shift.employeeId);
  }

  listRows<Table extends TableName>(table: Table): Rows[Table][] {
    return [...this.rows[table].values()];
  }

  findRow<Table extends TableName>(table: Table, id: string): Rows[Table] | null {
    return this.rows[table].get(id) ?? null;
  }

  getRow<Table extends TableName>(table: Table, id: string): Rows[Table] {
    const row = this.findRow(table, id);
    if (!row) throw new Error(`The snapshot has no row with id "${id}" in table "${table}"`);
    return row;
  }

  /** One person's shifts, or the open ones for null; on every loaded date unless `date` is given. */
  listShifts(employeeId: string | null, date?: IsoDate): readonly Shift[] {
    const shifts = this.shiftsByEmployee.get(employeeId) ?? [];
    return date === undefined ? shifts : shifts.filter((shift) => shift.date === date);
  }

  /** Inserts or updates. */
  putRow<Table extends TableName>(table: Table, row: Rows[Table]): Rows[Table] {
    this.recordChange(table, row.id, row);
    this.rows[table].set(row.id, row);
    return row;
  }

  deleteRow(table: TableName, id: string): void {
    this.recordChange(table, id, null);
    this.rows[table].delete(id);
  }

  getChangeSet(): ChangeSet {
    return buildChangeSet((table) =>
      [...this.changes[table].values()].filter(({ before, after }) => !isEqual(before, after)),
    );
  }

  private recordChange<Table extends TableName>(table: Table, id: string, after: Rows[Table] | null): void {
    const earlierChange = this.changes[table].get(id);
    this.changes[table].set(id, {
      before: earlierChange ? earlierChange.before : this.findRow(table, id),
      after,
    });
    if (table === 'shifts') this.updateShiftIndex(this.findRow('shifts', id), after as Shift | null);
  }

  private updateShiftIndex(previous: Shift | null, next: Shift | null): void {
    if (previous) {
      const otherShifts = this.listShifts(previous.employeeId).filter((shift) => shift.id !== previous.id);
      this.shiftsByEmployee.set(previous.employeeId, otherShifts);
    }
    if (next) this.shiftsByEmployee.set(next.employeeId, [...this.listShifts(next.employeeId), next]);
  }
}
