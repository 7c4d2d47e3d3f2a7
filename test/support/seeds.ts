/** The tests' clock: Sunday 10 January 2027, local time. */
export const NOW = '2027-01-10T12:00:00';
/** A clock for tests that start on the week from Monday 11 January. */
export const MONDAY_MORNING = '2027-01-11T08:00:00';

export const SUNDAY_10 = '2027-01-10';
export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const WEDNESDAY = '2027-01-13';
export const THURSDAY = '2027-01-14';
export const FRIDAY = '2027-01-15';
export const SATURDAY = '2027-01-16';
export const SUNDAY = '2027-01-17';
export const NEXT_MONDAY = '2027-01-18';

/** `hours` is "09:00-17:00". */
export function createWork(employeeId, date, hours, fields = {}) {
  const [start, end] = hours.split('-');
  return {
    employeeId,
    date,
    kind: 'work',
    start,
    end,
    status: 'confirmed',
    note: '',
    roleId: null,
    ...fields,
  };
}

export function createBreak(employeeId, date, hours, fields = {}) {
  return createWork(employeeId, date, hours, { kind: 'break', ...fields });
}

export function createOff(employeeId, date, fields = {}) {
  return {
    employeeId,
    date,
    kind: 'off',
    start: null,
    end: null,
    status: 'confirmed',
    note: '',
    roleId: null,
    ...fields,
  };
}
