import { addDays } from '../../../schedule/dates';
import { MINUTES_PER_DAY, toClockTime } from '../../../schedule/times';

/** Excel stores a date as the days since this one, and a time as a fraction of a day. Neither has a zone. */
export const SERIAL_EPOCH = '1899-12-30';
const SERIAL_OF_YEAR_2000 = 36_526;
const SERIAL_OF_YEAR_2100 = 73_051;

export const DAYS_FROM_1900_TO_1904 = 1462;

export function isDateSerial(serial: number): boolean {
  return serial >= SERIAL_OF_YEAR_2000 && serial < SERIAL_OF_YEAR_2100;
}

/** `serial` counts days in Excel's 1900 system. */
export function formatDateSerial(serial: number, includesTime: boolean): string {
  const minutes = Math.round(serial * MINUTES_PER_DAY);
  const date = addDays(SERIAL_EPOCH, Math.floor(minutes / MINUTES_PER_DAY));
  return includesTime ? `${date} ${toClockTime(minutes)}` : date;
}
