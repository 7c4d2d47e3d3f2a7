/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { read, utils } from '@e965/xlsx';
import Papa from 'papaparse';

import { createRota, createTestFormatter, SYNTAX_TEXTS } from '../../../test/support/rota';
import { createBreak, createOff, createWork, MONDAY, TUESDAY } from '../../../test/support/seeds';
import { LANGUAGES } from '../../schedule/languages';
import { ALL_DATES } from '../../schedule/snapshot';
import { unescapeFormula } from '../formulaEscape';
import { buildPayroll } from './payroll';
import { isPayrollRangeTooLong, listPayrollRanges } from './ranges';
import { writePayrollCsv } from './writeCsv';
import { writePayrollXlsx } from './writeXlsx';

const SEED = {
  employees: ['Ana', 'Ben', 'Cy'],
  shifts: [
    createWork('Ana', MONDAY, '09:00-17:00', { note: 'Dentist' }),
    createBreak('Ana', MONDAY, '13:00-13:30'),
    createWork('Ana', TUESDAY, '22:00-06:00', { status: 'pending' }),
    createWork('Ben', MONDAY, '15:40-00:00'),
    createOff('Cy', MONDAY),
    createWork(null, MONDAY, '09:00-17:00'),
  ],
};

function createPayroll(seed, { employeesById = null, language = 'en', ...selection } = {}) {
  return buildPayroll(
    createRota(seed, { range: ALL_DATES, ...selection }),
    employeesById,
    createTestFormatter(language),
  );
}

function createTextPayroll(name, note) {
  const shifts = [createWork(name, MONDAY, '09:00-17:00', { note })];
  return createPayroll({ employees: [name], shifts }, { includesNotes: true });
}

function writeCsvText(payroll, formatter = createTestFormatter()) {
  return Buffer.from(writePayrollCsv(payroll, formatter)).toString();
}

describe('buildPayroll', () => {
  test('assigned work has a row each, without notes or pay', () => {
    expect(createPayroll(SEED).shifts.rows).toEqual([
      ['Ana', MONDAY, '09:00', '17:00', 7.5, 30, '13:00-13:30', 'Confirmed'],
      ['Ana', TUESDAY, '22:00', '06:00', 8, 0, null, 'Pending'],
      ['Ben', MONDAY, '15:40', '00:00', 500 / 60, 0, null, 'Confirmed'],
    ]);
  });

  test('totals give shifts, hours and pending hours', () => {
    expect(createPayroll(SEED).totals.rows).toEqual([
      ['Ana', 2, 15.5, 8],
      ['Ben', 1, 500 / 60, 0],
    ]);
  });

  test('pay is added on request, and is empty without a rate', () => {
    const employeesById = new Map([
      ['Ana', { hourlyRate: 12 }],
      ['Ben', { hourlyRate: null }],
    ]);
    const { rows } = createPayroll(SEED, { employeesById }).totals;
    expect(rows.map((row) => row.slice(-2))).toEqual([
      [12, 186],
      [null, null],
    ]);
  });

  test.each([
    ['2027-03-27', 7],
    ['2027-10-30', 9],
  ])('in Berlin, the night from %s has %i hours', (date, expectedHours) => {
    setTimeZone('Europe/Berlin');
    const seed = { employees: ['Ana'], shifts: [createWork('Ana', date, '22:00-06:00')] };
    expect(createPayroll(seed).totals.rows).toEqual([['Ana', 1, expectedHours, 0]]);
  });
});

describe('writePayrollCsv', () => {
  test('shifts come after a byte-order mark, and totals after a blank row', () => {
    expect(writeCsvText(createPayroll(SEED, { employeeId: 'Ben' })).split('\r\n')).toEqual([
      '\uFEFF"Employee","Date","Start","End","Paid hours","Break (min)","Break times","Status"',
      '"Ben","2027-01-11","15:40","00:00","8.33","0","","Confirmed"',
      '',
      '"Employee","Shifts","Paid hours","Of which pending"',
      '"Ben","1","8.33","0.00"',
      '',
    ]);
  });

  test('a locale with a decimal comma gets semicolons', () => {
    expect(writeCsvText(createPayroll(SEED), createTestFormatter('de', 'DE'))).toContain(
      '"Ana";"2";"15,50";"8,00"',
    );
  });

  test('half a cent rounds up', () => {
    const seed = { employees: ['Ana'], shifts: [createWork('Ana', MONDAY, '09:00-09:30')] };
    const employeesById = new Map([['Ana', { hourlyRate: 2.01 }]]);
    expect(writeCsvText(createPayroll(seed, { employeesById }))).toContain('"2.01","1.01"');
  });

  test.each(SYNTAX_TEXTS)('%s gives no field that starts a formula', (text) => {
    const fields = Papa.parse(writeCsvText(createTextPayroll(text, `${text}\nline 2`))).data.flat();
    expect(fields.filter((field) => /^[=+\-@]/.test(field))).toEqual([]);
  });

  test.each(SYNTAX_TEXTS)('%s reads back as a name and in a note', (text) => {
    const note = `${text}\nline 2`;
    const [, row] = Papa.parse(writeCsvText(createTextPayroll(text, note))).data;
    expect([row.at(0), row.at(-1)].map(unescapeFormula)).toEqual([text, note]);
  });
});

describe('writePayrollXlsx', () => {
  test.each(['Pacific/Auckland', 'America/Los_Angeles'])(
    'in %s, dates, times and hours are formatted numbers',
    (timeZone) => {
      setTimeZone(timeZone);
      expect(read(writePayrollXlsx(createPayroll(SEED))).Sheets.Shifts).toMatchObject({
        B4: { t: 'n', w: '2027-01-11' },
        C4: { t: 'n', w: '15:40' },
        D4: { t: 'n', w: '00:00' },
        E4: { t: 'n', w: '8.33' },
      });
    },
  );

  test.each(LANGUAGES)('in %s, the second sheet holds the totals', (language) => {
    const { Sheets, SheetNames } = read(writePayrollXlsx(createPayroll(SEED, { language })));
    expect(utils.sheet_to_json(Sheets[SheetNames[1]], { header: 1 })[1]).toEqual(['Ana', 2, 15.5, 8]);
  });

  test.each(SYNTAX_TEXTS)('%s is a text cell as a name and in a note', (text) => {
    const note = `${text}\nline 2`;
    expect(read(writePayrollXlsx(createTextPayroll(text, note))).Sheets.Shifts).toMatchObject({
      A2: { t: 's', v: text },
      I2: { t: 's', v: note },
    });
  });
});

describe('ranges', () => {
  test('the one-tap ranges reach back over the end of the year', () => {
    expect(listPayrollRanges('2027-01-03', 'sun')).toEqual([
      { name: 'thisWeek', range: { from: '2027-01-03', to: '2027-01-09' } },
      { name: 'lastWeek', range: { from: '2026-12-27', to: '2027-01-02' } },
      { name: 'thisMonth', range: { from: '2027-01-01', to: '2027-01-31' } },
      { name: 'lastMonth', range: { from: '2026-12-01', to: '2026-12-31' } },
    ]);
  });

  test.each([
    ['2028-12-31', false],
    ['2029-01-01', true],
  ])('from 2028-01-01 to %s is too long: %s', (to, expected) => {
    expect(isPayrollRangeTooLong({ from: '2028-01-01', to })).toBe(expected);
  });
});
