import type { SqlConnection, SqlValue } from '../ports/sql';
import { TABLE_NAMES } from '../schedule/changeSet';
import type { Scope, Snapshot } from '../schedule/snapshot';
import type { Shift, TableName } from '../schedule/types';
import { SCHEDULE_TABLES } from './scheduleTables';

const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

/** Some rows of one table; all of them without `condition`. */
interface Selection {
  table: TableName;
  condition?: string;
  parameters?: SqlValue[];
}

function selectEmployees({ employeeIds }: Scope): Selection {
  return employeeIds
    ? { table: 'employees', condition: `id ${IN_JSON_ARRAY}`, parameters: [JSON.stringify(employeeIds)] }
    : { table: 'employees' };
}

/** One selection for each index, since SQLite may answer an OR of them with a table scan. */
function selectShifts({ range, employeeIds, shiftIds, roleId }: Scope): Selection[] {
  const selections: Selection[] = [];
  const addSelection = (condition: string, parameters: SqlValue[]): void =>
    void selections.push({ table: 'shifts', condition, parameters });
  if (range) {
    const dates = [range.from, range.to];
    if (employeeIds)
      addSelection(`employeeId ${IN_JSON_ARRAY} AND date BETWEEN ? AND ?`, [
        JSON.stringify(employeeIds),
        ...dates,
      ]);
    else addSelection('date BETWEEN ? AND ?', dates);
    if (employeeIds?.includes(null)) addSelection('employeeId IS NULL AND date BETWEEN ? AND ?', dates);
  }
  if (shiftIds) {
    const condition = `id IN (
      SELECT sibling.id FROM shifts AS listed
      JOIN shifts AS sibling ON sibling.employeeId IS listed.employeeId AND sibling.date = listed.date
      WHERE listed.id ${IN_JSON_ARRAY})`;
    addSelection(condition, [JSON.stringify(shiftIds)]);
  }
  if (roleId !== undefined) addSelection('roleId = ?', [roleId]);
  return selections;
}

function selectOtherTables({ tables = [], range }: Scope): Selection[] {
  return tables.map((table) =>
    table === 'importRecords' && range
      ? { table, condition: "weekStart BETWEEN date(?, '-6 days') AND ?", parameters: [range.from, range.to] }
      : { table },
  );
}

function mergeRows<Row extends { id: string }>(results: Row[][]): Row[] {
  if (results.length <= 1) return results[0] ?? [];
  return [...new Map(results.flat().map((row) => [row.id, row])).values()];
}

/** One query with a column for each selection: an edit waits for every round trip to SQLite. */
async function readSelections(sql: SqlConnection, selections: readonly Selection[]): Promise<Snapshot> {
  const columns = selections.map(
    ({ table, condition }, index) => `(${SCHEDULE_TABLES[table].buildSelect(condition)}) AS json${index}`,
  );
  const [jsonByColumn] = await sql.executeQuery<Record<string, string>>(
    `SELECT ${columns.join(', ')}`,
    selections.flatMap(({ parameters = [] }) => parameters),
  );
  const parseRows = (table: TableName): { id: string }[] =>
    mergeRows(
      selections.flatMap((selection, index) =>
        selection.table === table
          ? [JSON.parse(jsonByColumn?.[`json${index}`] ?? '[]') as { id: string }[]]
          : [],
      ),
    );
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, parseRows(table)])) as Snapshot;
}

export async function readShifts(sql: SqlConnection, scope: Scope): Promise<Shift[]> {
  const selections = selectShifts(scope);
  return selections.length === 0 ? [] : (await readSelections(sql, selections)).shifts;
}

export function readSnapshot(sql: SqlConnection, scope: Scope): Promise<Snapshot> {
  return readSelections(sql, [selectEmployees(scope), ...selectShifts(scope), ...selectOtherTables(scope)]);
}
