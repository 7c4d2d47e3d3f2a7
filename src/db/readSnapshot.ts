import type { SqlConnection } from '../ports/sql';
import type { Scope, Snapshot } from '../schedule/snapshot';
import type { Employee, ImportRecord, Shift } from '../schedule/types';
import { SCHEDULE_TABLES } from './scheduleTables';

const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

function readEmployees(sql: SqlConnection, { employeeIds }: Scope): Promise<Employee[]> {
  const { selectRows } = SCHEDULE_TABLES.employees;
  return employeeIds
    ? selectRows(sql, `id ${IN_JSON_ARRAY}`, [JSON.stringify(employeeIds)])
    : selectRows(sql);
}

export async function readShifts(
  sql: SqlConnection,
  { range, employeeIds, shiftIds, roleId }: Scope,
): Promise<Shift[]> {
  const { selectRows } = SCHEDULE_TABLES.shifts;
  const results: Shift[][] = [];
  if (range) {
    const dates = [range.from, range.to];
    if (employeeIds) {
      results.push(
        await selectRows(sql, `employeeId ${IN_JSON_ARRAY} AND date BETWEEN ? AND ?`, [
          JSON.stringify(employeeIds),
          ...dates,
        ]),
      );
    } else {
      results.push(await selectRows(sql, 'date BETWEEN ? AND ?', dates));
    }
    if (employeeIds?.includes(null))
      results.push(await selectRows(sql, 'employeeId IS NULL AND date BETWEEN ? AND ?', dates));
  }
  if (shiftIds) {
    const condition = `id IN (
      SELECT sibling.id FROM shifts AS listed
      JOIN shifts AS sibling ON sibling.employeeId IS listed.employeeId AND sibling.date = listed.date
      WHERE listed.id ${IN_JSON_ARRAY})`;
    results.push(await selectRows(sql, condition, [JSON.stringify(shiftIds)]));
  }
  if (roleId !== undefined) results.push(await selectRows(sql, 'roleId = ?', [roleId]));
  return [...new Map(results.flat().map((shift) => [shift.id, shift])).values()];
}

function readImportRecords(sql: SqlConnection, { range }: Scope): Promise<ImportRecord[]> {
  const { selectRows } = SCHEDULE_TABLES.importRecords;
  return range
    ? selectRows(sql, "weekStart BETWEEN date(?, '-6 days') AND ?", [range.from, range.to])
    : selectRows(sql);
}

export async function readSnapshot(sql: SqlConnection, scope: Scope): Promise<Snapshot> {
  const tables = new Set(scope.tables);
  return {
    employees: await readEmployees(sql, scope),
    shifts: await readShifts(sql, scope),
    presets: tables.has('presets') ? await SCHEDULE_TABLES.presets.selectRows(sql) : [],
    roles: tables.has('roles') ? await SCHEDULE_TABLES.roles.selectRows(sql) : [],
    needs: tables.has('needs') ? await SCHEDULE_TABLES.needs.selectRows(sql) : [],
    templates: tables.has('templates') ? await SCHEDULE_TABLES.templates.selectRows(sql) : [],
    employeeLinks: tables.has('employeeLinks') ? await SCHEDULE_TABLES.employeeLinks.selectRows(sql) : [],
    importRecords: tables.has('importRecords') ? await readImportRecords(sql, scope) : [],
  };
}
