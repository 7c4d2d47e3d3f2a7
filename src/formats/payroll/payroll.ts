import type { TFunction } from 'i18next';

import type { Formatter } from '../../i18n/formatter';
import { getBreakMinutes, getLabourCost, getPaidMinutes } from '../../schedule/paidTime';
import { isWork } from '../../schedule/shifts';
import { MINUTES_PER_HOUR } from '../../schedule/times';
import type { Employee, TimeRange } from '../../schedule/types';
import { listNotes } from '../exports/describeRota';
import type { RotaEntry, RotaTable } from '../exports/rotaTable';

/** `date` holds an `IsoDate` and `time` a `ClockTime`. An `amount` is shown with two decimals. */
export type ColumnType = 'text' | 'date' | 'time' | 'number' | 'amount';
export type CellValue = string | number | null;

export interface PayrollTable {
  name: string;
  columns: { title: string; type: ColumnType }[];
  rows: CellValue[][];
}

export interface Payroll {
  shifts: PayrollTable;
  totals: PayrollTable;
}

interface PaidTime {
  person: Pick<Employee, 'id' | 'name'>;
  paidMinutes: number;
}

interface PaidShift extends PaidTime {
  work: RotaEntry & TimeRange;
}

export interface PersonTotal extends PaidTime {
  shifts: PaidShift[];
  pendingShifts: PaidShift[];
}

type Column<Item> = [title: string, type: ColumnType, getValue: (item: Item) => CellValue];
type EmployeesById = ReadonlyMap<string, Employee>;

function sumMinutes(shifts: readonly PaidShift[]): number {
  return shifts.reduce((total, { paidMinutes }) => total + paidMinutes, 0);
}

/** Everybody who has work in `rota`. Open shifts are nobody's hours. */
export function listPersonTotals(rota: RotaTable): PersonTotal[] {
  return rota.rows.flatMap(({ person, entries }) => {
    if (!person || !entries.some(isWork)) return [];
    const shifts = entries
      .filter(isWork)
      .map((work) => ({ person, work, paidMinutes: getPaidMinutes(work, work.breaks) }));
    const pendingShifts = shifts.filter(({ work }) => work.status === 'pending');
    return { person, shifts, pendingShifts, paidMinutes: sumMinutes(shifts) };
  });
}

/** Null for a person without a pay rate. */
export function getPay({ person, paidMinutes }: PaidTime, employeesById: EmployeesById): number | null {
  const employee = employeesById.get(person.id);
  return employee ? getLabourCost(employee, paidMinutes) : null;
}

function listPayColumns(employeesById: EmployeesById, t: TFunction): Column<PaidTime>[] {
  return [
    [t('payroll.column.rate'), 'number', ({ person }) => employeesById.get(person.id)?.hourlyRate ?? null],
    [t('payroll.column.pay'), 'amount', (paidTime) => getPay(paidTime, employeesById)],
  ];
}

function listShiftColumns(t: TFunction): Column<PaidShift>[] {
  const statusLabels = { confirmed: t('shift.status.confirmed'), pending: t('shift.status.pending') };
  const formatBreaks = ({ work }: PaidShift): string =>
    work.breaks.map(({ start, end }) => `${start}-${end}`).join(', ');
  return [
    [t('shift.field.employee'), 'text', ({ person }) => person.name],
    [t('shift.field.date'), 'date', ({ work }) => work.date],
    [t('shift.field.start'), 'time', ({ work }) => work.start],
    [t('shift.field.end'), 'time', ({ work }) => work.end],
    [t('payroll.column.hours'), 'amount', ({ paidMinutes }) => paidMinutes / MINUTES_PER_HOUR],
    [t('payroll.column.breakMinutes'), 'number', ({ work }) => getBreakMinutes(work, work.breaks)],
    [t('payroll.column.breakTimes'), 'text', (shift) => formatBreaks(shift) || null],
    [t('shift.field.status'), 'text', ({ work }) => statusLabels[work.status]],
  ];
}

function listTotalColumns(t: TFunction): Column<PersonTotal>[] {
  return [
    [t('shift.field.employee'), 'text', ({ person }) => person.name],
    [t('payroll.column.shiftCount'), 'number', ({ shifts }) => shifts.length],
    [t('payroll.column.hours'), 'amount', ({ paidMinutes }) => paidMinutes / MINUTES_PER_HOUR],
    [
      t('payroll.column.pendingHours'),
      'amount',
      (total) => sumMinutes(total.pendingShifts) / MINUTES_PER_HOUR,
    ],
  ];
}

function buildTable<Item>(
  name: string,
  columns: readonly Column<Item>[],
  items: readonly Item[],
): PayrollTable {
  const valueGetters = columns.map(([, , getValue]) => getValue);
  return {
    name,
    columns: columns.map(([title, type]) => ({ title, type })),
    rows: items.map((item) => valueGetters.map((getValue) => getValue(item))),
  };
}

/** `employeesById` supplies the pay rates. With null, the payroll has no pay. */
export function buildPayroll(
  rota: RotaTable,
  employeesById: EmployeesById | null,
  { t }: Formatter,
): Payroll {
  const totals = listPersonTotals(rota);
  const payColumns = employeesById ? listPayColumns(employeesById, t) : [];
  const noteColumns: Column<PaidShift>[] = rota.includesNotes
    ? [[t('shift.field.note'), 'text', ({ work }) => listNotes(work).join('\n') || null]]
    : [];
  return {
    shifts: buildTable(
      t('payroll.sheet.shifts'),
      [...listShiftColumns(t), ...payColumns, ...noteColumns],
      totals.flatMap(({ shifts }) => shifts),
    ),
    totals: buildTable(t('payroll.sheet.totals'), [...listTotalColumns(t), ...payColumns], totals),
  };
}
