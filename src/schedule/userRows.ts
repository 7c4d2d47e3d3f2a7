import type { AiCommand } from './aiCommand';
import type { ShareRecord } from './shareRecords';
import type { DateRange, Rows } from './types';

/** The row type of each table that holds the user's data, besides the settings. */
export interface UserRows extends Rows {
  aiCommands: AiCommand;
  shareRecords: ShareRecord;
}

export type UserTableName = keyof UserRows;

/** How much a backup or a database holds. */
export interface DataTotals {
  employeeCount: number;
  workCount: number;
  /** The dates of the first and the last work. */
  range: DateRange | null;
}
