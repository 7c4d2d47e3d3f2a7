import type { SpokenTime } from '../../../requests/mentions';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../schedule/times';
import type { ParseContext } from '../types';
import { getRemainder, parseCell, selectLongest } from './parseCell';

const MAX_TIME_LENGTH = 40;
const TIMESTAMP =
  /^(.*\d[./-]\d+[./-]\d+\.?|.*\D\d{4}|\d\d?-\D{3}-\d\d),?[ T]+((?:\D{2} )?\d\d?:\d\d(?::\d\d)?(?: ?[ap]m)?)(?:(?<=:\d\d:\d\d)(?:\.\d+)?(?: ?[+-]\d\d:?\d\d)?)?$/i;
const NEXT_DAY_MARK = /\(?\+ ?1[dj]?\)?(?![\d:.h-])|翌日?|当日|次日|익일/g;

/** The two parts of "2027-03-01 09:00". A time with a UTC offset is already local. */
export function splitTimestamp(text: string): { date: string; time: string } | null {
  const [, date, time] = TIMESTAMP.exec(text) ?? [];
  return date && time ? { date, time } : null;
}

/** An end before its start is on the next day anyway. */
export function removeNextDayMarks(text: string): string {
  return text.replace(NEXT_DAY_MARK, '');
}

/** "①" is a code, although it folds to a digit. */
export function isCircledNumber(text: string): boolean {
  return /^[①-⑳]$/.test(text);
}

function createExactTime(minutes: number): SpokenTime {
  return { hour: Math.floor(minutes / MINUTES_PER_HOUR), minute: minutes % MINUTES_PER_HOUR, is24Hour: true };
}

/** The forms that a time has only as a spreadsheet's number: 0.375, 9.5, 9.3 for a typed 9.30, and 907. */
function readNumericTime(text: string): SpokenTime | null {
  const [, compactHour, compactMinute] = /^([01]?\d|2[0-4])([0-5]\d)$/.exec(text) ?? [];
  if (compactHour)
    return { hour: Number(compactHour), minute: Number(compactMinute), is24Hour: text.startsWith('0') };
  const [, whole, fraction] = /^([12]?\d|\d{5})[.,](\d+)$/.exec(text) ?? [];
  if (whole === undefined || fraction === undefined) return null;
  const fractionValue = Number(`0.${fraction}`);
  if (whole.length > 2 || (whole === '0' && !/^(15|30?|45)$/.test(fraction)))
    return createExactTime(Math.round(fractionValue * MINUTES_PER_DAY));
  if (/^(25|5|75)$/.test(fraction)) return { hour: Number(whole), minute: fractionValue * MINUTES_PER_HOUR };
  return /^[0-4]$/.test(fraction) ? { hour: Number(whole), minute: Number(fraction) * 10 } : null;
}

/** Null unless the whole text is one time, with or without a date. */
export function readTime(cellText: string, context: ParseContext): SpokenTime | null {
  if (cellText.length > MAX_TIME_LENGTH || isCircledNumber(cellText)) return null;
  const text = removeNextDayMarks(splitTimestamp(cellText)?.time ?? cellText).trim();
  const numericTime = readNumericTime(text);
  if (numericTime) return numericTime;
  const chart = parseCell(text, context);
  const [time] = selectLongest(chart.listItems('time'));
  if (!time || getRemainder(chart, [time]) !== '' || (time.isWeak && !/\d/.test(time.text))) return null;
  return /^\d\d:\d\d$/.test(text) ? { ...time.value, is24Hour: true } : time.value;
}
