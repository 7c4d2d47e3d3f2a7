import type { Language } from '../../schedule/languages';
import { MINUTES_PER_HOUR } from '../../schedule/times';
import type { Span, SpokenTime } from '../mentions';
import type { Chart } from './chart';
import { readDate } from './scanDates';
import { skipSeparators, type SplitText } from './splitText';

/** Japanese counts the hours after midnight on from 24. */
export const MAX_HOUR = 30;

const NUMERAL = new RegExp(
  [
    /\d{4}-\d\d?-\d\d?(?!\d)/, // 2027-03-14
    /\d\d?-\d\d?-(?:20\d\d|2[5-9])(?![:-]?\d)/, // 14-03-27
    /2[5-9]-[01]\d-[0-3]\d(?![:-]?\d)/, // 27-03-14
    /(?<=(?<![\d/])\d\d?-)\d\d?(?=\/\d\d?-\d\d?(?![\d/]))/, // the 1 of 9-1/5-9
    /(?<=\d h )\d\d(?=\/\d\d? ?h)|(?<=\dh)\d\d(?=\/)/, // the 30 of 16h30/21h
    /\d\d?\/\d\d?(?=:\d\d?:\d\d)/, // the date of 1/19:13:00
    /\d{4}(?=\/\d{4}(?!\d))/, // the 0900 of 0900/1700
    /[13]⁄[24]/, // ½
    /\d\d?(?::\d\d)+/, // 9:30
    /\d\d?[,;](?:00|[345][05])(?!\d)/, // 9,30
    /\d\d?,15(?= ?- ?\d\d?,\d[05])|(?<=,\d[05] ?- ?)\d\d?,15/, // 8,15-13,15
    /\d,[27]?5(?![\d:.,-])/, // 1,5
    /\d+(?:\.\d+)+/, // 9.30, 14.3.2027
    /\d+(?:\/\d+(?!:?\d))*/, // 9, 14/3
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);
/** The comma of "9月3、5日", "2/3,4,5" and "15,30일" is no decimal point. */
const DATE_LIST_COMMA =
  /(?<=[月월] ?\d\d?),(?=\d\d?[,和と])|,(?=(?:\d\d?,)*\d\d?[日号號일])|(?<=\d\/\d\d?,\d\d?),/g;
/** The languages in which "14.10" is more often a date than a time. */
const DOTTED_DATE_LANGUAGES: Language[] = ['de', 'ru', 'ja', 'ko', 'zh'];
const YEAR_FIRST_LANGUAGES: Language[] = ['ja', 'ko', 'zh'];

interface Conventions {
  language: Language;
  isMonthFirst: boolean;
}

function readClock(hourDigits: string, minuteDigits: string): SpokenTime | null {
  const [hour, minute] = [Number(hourDigits), Number(minuteDigits)];
  if (hourDigits.length > 2 || minuteDigits.length !== 2 || hour > MAX_HOUR || minute > 59) return null;
  return hourDigits.startsWith('0') ? { hour, minute, is24Hour: true } : { hour, minute };
}

function addInteger(chart: Chart, span: Span, digits: string): void {
  const value = Number(digits);
  if (digits.length <= 3) chart.addItem('number', { ...span, value });
  // «14» марта
  if (/^[«"]\d\d?[»"]$/.test(chart.text.folded.slice(span.start - 1, span.end + 1))) {
    chart.addItem('dayNumber', { start: span.start - 1, end: span.end + 1, value });
  }
  if (/^20\d\d$/.test(digits)) chart.addItem('year', { ...span, value });
  const compactDateParts = /^(20\d\d)(\d\d)(\d\d)$/.exec(digits)?.slice(1);
  const date = compactDateParts && readDate(compactDateParts, true);
  if (date) chart.addItem('date', { ...span, value: date });
  const clock = digits.length >= 3 ? readClock(digits.slice(0, -2), digits.slice(-2)) : null;
  if (clock && clock.hour <= 24) {
    chart.addItem(clock.minute % 5 === 0 ? 'compactClock' : 'exactCompactClock', {
      ...span,
      value: clock,
      isWeak: true,
    });
  }
}

function addDottedNumeral(chart: Chart, span: Span, parts: string[], conventions: Conventions): void {
  const [first = '', second = ''] = parts;
  const clock = parts.length === 2 ? readClock(first, second) : null;
  if (clock) chart.addItem('clock', { ...span, value: clock, score: clock.minute % 5 === 0 ? 0 : -1 });
  if (parts.length === 2) {
    // "6.25 hrs" is a length, but "6.30 hrs" is a time.
    const score = second === '25' ? 0 : -0.1;
    chart.addItem('quantity', { ...span, value: Number(`${first}.${second}`), score });
  }

  const date = readDate(parts, conventions.isMonthFirst);
  const countsHours =
    parts.length === 2 &&
    second.length === 1 &&
    chart.hasItemAt('hourUnit', skipSeparators(chart.text, span.end));
  if (!date || countsHours) return;
  const isInRegionOrder = date.month === Number(conventions.isMonthFirst ? first : second);
  const isUsualDate = isInRegionOrder && DOTTED_DATE_LANGUAGES.includes(conventions.language);
  const isLikely = !clock || (isUsualDate && !chart.hasItemBefore('clockCue', span.start));
  // German closes a date with a dot: "14.3. bis 16.3."
  const next = chart.listItemsAt('dot', span.end)[0]?.next;
  chart.addItem('date', { ...span, next, value: date, score: isLikely ? 0.35 : -0.6 });
}

/** "½ hour", "7¼ hours", "8 h ½" */
function addFraction(chart: Chart, span: Span, [numerator, denominator]: string[]): void {
  const value = Number(numerator) / Number(denominator);
  chart.addItem('quantity', { ...span, value });
  chart.addItem('trailingFraction', { ...span, value });
  chart.addItem('trailingMinutes', { ...span, value: value * MINUTES_PER_HOUR });
}

function isBesideMonth(chart: Chart, { start, end }: Span): boolean {
  const followingMonths = chart
    .listOffsetsAfter(['of'], skipSeparators(chart.text, end))
    .flatMap((offset) => chart.listItemsAt('month', offset));
  // In "April 3/4" the month may be a person's name.
  const leadingMonths = chart.hasItemAt('date', start) ? [] : chart.listItemsBefore('month', start);
  return [...followingMonths, ...leadingMonths].some(
    (month) => !chart.findItem('weekday', month) && !chart.findItem('number', month),
  );
}

function addSlashedNumeral(chart: Chart, span: Span, parts: string[], { isMonthFirst }: Conventions): void {
  const [first = 0, second = 0] = parts.map(Number);
  const date = readDate(parts, isMonthFirst);
  // The "T" of "2027-03-14T09:00" only separates the date from its time.
  const next = /^t\d/.test(chart.text.folded.slice(span.end, span.end + 2)) ? span.end + 1 : undefined;
  if (date) chart.addItem('date', { ...span, next, value: date });
  // "30/31 January", "18/19日"
  const hasDateContext = isBesideMonth(chart, span) || (!date && chart.hasItemAt('dateSuffix', span.end));
  if (parts.length === 2 && second === first + 1 && hasDateContext) {
    const slashOffset = chart.text.folded.indexOf('/', span.start);
    chart.addItem('number', { start: span.start, end: slashOffset, value: first });
    chart.addItem('number', { start: slashOffset + 1, end: span.end, value: second, score: 1 });
    return;
  }
  if (parts.length !== 2) return;
  if (!isMonthFirst && second > 12 && second <= 24 && first < second) {
    const value = { from: { hour: first, minute: 0 }, to: { hour: second, minute: 0 } };
    chart.addItem('hours', { ...span, value, score: first >= 6 ? 0.5 : -0.5 });
  }
  const [month, year] = [Math.min(first, second), Math.max(first, second)];
  if (month >= 1 && month <= 12 && year >= 2000 && year < 2100) {
    chart.addItem('frame', { ...span, value: { kind: 'month', month, year } });
  }
}

/** Where the year comes first, "27.03.14" is 14 March 2027. */
function expandLeadingYear(numeral: string, { language }: Conventions): string {
  return YEAR_FIRST_LANGUAGES.includes(language) && /^[23]\d([./-])\d\d?\1\d\d?$/.test(numeral)
    ? `20${numeral}`
    : numeral;
}

/** The folded text without the numbers of a list such as "⑥27日", which would join the digits after them. */
function blankListNumbers({ folded, original, starts }: SplitText): string {
  return folded.replace(/^\d(?=.)/gm, (digit, offset: number) =>
    /[①-⑨]/.test(original.charAt(starts[offset] ?? 0)) ? ' ' : digit,
  );
}

/** Adds every reading of each group of digits: "9", "0900", "9:30", "9.30", "14/3", "2027-03-14". */
export function scanNumerals(chart: Chart, conventions: Conventions): void {
  for (const { 0: numeral, index } of blankListNumbers(chart.text)
    .replace(DATE_LIST_COMMA, ' ')
    .matchAll(NUMERAL)) {
    const span = { start: index, end: index + numeral.length };
    const parts = expandLeadingYear(numeral, conventions).split(/\D/);
    const clock = readClock(parts[0] ?? '', parts[1] ?? '');
    if (parts.length === 1) {
      addInteger(chart, span, numeral);
    } else if (numeral.includes('⁄')) {
      addFraction(chart, span, parts);
    } else if (/:|[,;](00|15|[345][05])/.test(numeral)) {
      if (clock) chart.addItem('clock', { ...span, value: clock });
    } else if (numeral.includes(',')) {
      chart.addItem('quantity', { ...span, value: Number(parts.join('.')) });
      // "alle 6,25"
      if (clock && chart.hasItemBefore('timeCue', span.start))
        chart.addItem('clock', { ...span, value: clock });
    } else if (numeral.includes('.')) {
      addDottedNumeral(chart, span, parts, conventions);
    } else {
      addSlashedNumeral(chart, span, parts, conventions);
    }
  }
}
