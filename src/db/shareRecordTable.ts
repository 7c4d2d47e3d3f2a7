import type { SqlConnection } from '../ports/sql';
import type { ShareRecord } from '../schedule/shareRecords';
import type { DateRange, IsoDate } from '../schedule/types';
import { runTransaction } from './database';
import { defineTable } from './table';

export const SHARE_RECORD_TABLE = defineTable<ShareRecord>('shareRecords', {
  id: 'scalar',
  employeeId: 'scalar',
  from: 'scalar',
  to: 'scalar',
  sharedAt: 'scalar',
  people: 'json',
  shifts: 'json',
});

/** The records that overlap `range`. */
export function readShareRecords(sql: SqlConnection, range: DateRange): Promise<ShareRecord[]> {
  return SHARE_RECORD_TABLE.selectRows(sql, '"from" <= ? AND "to" >= ?', [range.to, range.from]);
}

/** Also deletes earlier records of the same content, and those that end before `oldestDate`. */
export function writeShareRecord(
  sql: SqlConnection,
  record: ShareRecord,
  oldestDate: IsoDate,
): Promise<void> {
  return runTransaction(sql, async () => {
    await sql.executeQuery(
      `DELETE FROM shareRecords
       WHERE "to" < ? OR (employeeId IS ? AND "from" = ? AND "to" = ? AND shifts = json(?))`,
      [oldestDate, record.employeeId, record.from, record.to, JSON.stringify(record.shifts)],
    );
    await SHARE_RECORD_TABLE.upsertRows(sql, [record]);
  });
}
