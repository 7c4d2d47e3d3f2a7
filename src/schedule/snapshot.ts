import type { DateRange, Rows, TableName } from './types';

/** Which stored rows to read. */
export interface Scope {
  /** Shifts that start on these dates. */
  range?: DateRange;
  /** Limits employees, and the shifts in `range`, to these people. Null stands for the open shifts. */
  employeeIds?: readonly (string | null)[];
  /** Further shifts on any date, each with its owner's other shifts of that date. */
  shiftIds?: readonly string[];
  /** Further shifts on any date that require this role. */
  roleId?: string;
  /** Tables to read besides employees and shifts; the others are empty. `range`, if given, limits import records. */
  tables?: readonly Exclude<TableName, 'employees' | 'shifts'>[];
}

export type Snapshot = { [Table in TableName]: Rows[Table][] };

/** Wide enough for any stored date, with room for `expandRange` at both ends. */
export const ALL_DATES: DateRange = { from: '0001-01-01', to: '9998-12-31' };
