import { MONDAY } from './seeds';

export const FIRST_EXPORT = '2027-01-08T09:00:00.000Z';
export const SECOND_EXPORT = '2027-01-09T09:00:00.000Z';

/** The JSON of a roster file. An employee's id is their name unless given, and a shift's is `s1`, `s2` and so on. */
export function createRoster(shifts, { employees = ['Ana', 'Ben'], ...fields } = {}) {
  return {
    formatVersion: 1,
    weekStart: MONDAY,
    exportedAt: FIRST_EXPORT,
    teamId: 'cafe',
    employees: employees
      .map((employee) => (typeof employee === 'string' ? { name: employee } : employee))
      .map((employee) => ({ id: employee.name, colorHex: '#2F6FED', ...employee })),
    shifts: shifts.map(({ roleId: _roleId, ...shift }, index) => ({ id: `s${index + 1}`, ...shift })),
    ...fields,
  };
}

export function toJsonBytes(json) {
  return new TextEncoder().encode(JSON.stringify(json));
}
