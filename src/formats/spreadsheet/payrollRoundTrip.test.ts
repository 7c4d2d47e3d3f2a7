import { createRota, createTestFormatter, SYNTAX_TEXTS } from '../../../test/support/rota';
import { createBreak, createWork, MONDAY, TUESDAY, WEDNESDAY } from '../../../test/support/seeds';
import { readSheet } from '../../../test/support/sheets';
import { LANGUAGES } from '../../schedule/languages';
import { buildPayroll } from '../payroll/payroll';
import { writePayrollCsv } from '../payroll/writeCsv';
import { writePayrollXlsx } from '../payroll/writeXlsx';

const NAMES = [...SYNTAX_TEXTS, 'Al', 'Fin', 'Domingo', 'Total', '王芳'];
const SHIFTS = [
  createWork('Ana', MONDAY, '04:00-12:00', { note: 'Keys, "till" 2' }),
  createWork('Ana', TUESDAY, '10:00-12:00', { status: 'pending' }),
  createWork('Ana', TUESDAY, '22:00-06:00'),
  createBreak('Ana', TUESDAY, '23:45-00:00'),
  createBreak('Ana', TUESDAY, '02:00-02:30'),
  ...NAMES.map((name) => createWork(name, WEDNESDAY, '12:00-00:00')),
];
const WRITERS = { csv: writePayrollCsv, xlsx: writePayrollXlsx };

function formatShift(name, { date, kind = 'work', start, end, status = 'confirmed', note = '' }) {
  return [name, date, kind, start, end, status, note].join(' ');
}

function readBack(format, exportLanguage, importLanguage) {
  const formatter = createTestFormatter(exportLanguage, null);
  const rota = createRota({ employees: ['Ana', ...NAMES], shifts: SHIFTS }, { includesNotes: true });
  const payroll = buildPayroll(rota, new Map([['Ana', { hourlyRate: 12.5 }]]), formatter);
  const { schedule, unreadCells, unknownCodes } = readSheet(WRITERS[format](payroll, formatter), {
    locale: importLanguage,
    presets: { Close: '22:00-00:00' },
  });
  const namesById = new Map(schedule.employees.map(({ id, name }) => [id, name]));
  const lines = schedule.shifts.map((shift) => formatShift(namesById.get(shift.employeeId), shift));
  return [...lines.sort(), ...unreadCells, ...unknownCodes];
}

const EXPECTED = SHIFTS.map((shift) => formatShift(shift.employeeId, shift)).sort();

describe.each(Object.keys(WRITERS))('a payroll %s file', (format) => {
  test.each(LANGUAGES)('in %s reads back unchanged', (language) => {
    expect(readBack(format, language, language)).toEqual(EXPECTED);
  });

  test.each(LANGUAGES)('in %s reads the same in an app of another language', (language) => {
    expect(readBack(format, language, language === 'en' ? 'es' : 'en')).toEqual(EXPECTED);
  });
});
