import { buildRotaTable } from '../../src/formats/exports/rotaTable';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatter } from '../../src/i18n/formatter';
import { TABLE_NAMES } from '../../src/schedule/changeSet';
import { getWeekRange } from '../../src/schedule/dates';
import { Draft } from '../../src/schedule/draft';
import { insertEmployeeRow } from '../../src/schedule/edits/employeeRows';
import { insertShiftRow } from '../../src/schedule/edits/shiftRows';
import { MONDAY } from './seeds';

/** Names and notes that are syntax in HTML, CSV, XLSX or iCalendar. */
export const SYNTAX_TEXTS = [
  '=1+1',
  '<b>Bo</b> & co',
  'Lee, "Al"; Jr\\n',
  '+49 171',
  '-Ed',
  '@Di',
  "'=1",
  '#N/A',
  'a_x0041_b',
];

export function createTestFormatter(language = 'en', region = 'GB', clock24 = true) {
  return createFormatter(createI18n(language).t, { language, region, currency: null, clock24 });
}

/** The rota table of a seed: by default the whole team's week from `MONDAY`, without notes. */
export function createRota({ settings, employees = [], shifts = [], roles = [] }, selection = {}) {
  let idCount = 0;
  const draft = new Draft(Object.fromEntries(TABLE_NAMES.map((name) => [name, []])), {
    now: '2027-01-01T00:00:00.000Z',
    createId: () => `shift-${++idCount}`,
  });
  const source = {
    teamName: settings?.senderLabel ?? '',
    employees: employees
      .map((employee) => (typeof employee === 'string' ? { name: employee } : employee))
      .map((fields) => insertEmployeeRow(draft, { id: fields.name, ...fields })),
    shifts: shifts.map((shift) => insertShiftRow(draft, shift)),
    roles,
  };
  return buildRotaTable(source, {
    range: getWeekRange(MONDAY),
    employeeId: null,
    includesNotes: false,
    ...selection,
  });
}
