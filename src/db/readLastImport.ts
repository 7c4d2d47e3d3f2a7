import type { SqlConnection } from '../ports/sql';
import type { ImportRecord } from '../schedule/types';
import { SCHEDULE_TABLES } from './scheduleTables';

/** The latest import from any team whose files have listed the employee. */
export async function readLastImport(sql: SqlConnection, employeeId: string): Promise<ImportRecord | null> {
  const condition = `id = (
    SELECT id FROM importRecords WHERE teamId IN (SELECT teamId FROM employeeLinks WHERE employeeId = ?)
    ORDER BY importedAt DESC LIMIT 1)`;
  const [record] = await SCHEDULE_TABLES.importRecords.selectRows(sql, condition, [employeeId]);
  return record ?? null;
}
