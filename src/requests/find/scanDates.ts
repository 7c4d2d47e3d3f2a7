import { addDays, DAYS_PER_WEEK, getFirstDateOfWeek } from '../../schedule/dates';
import { splitDate } from '../days/calendar';
import { isPossibleDate } from '../days/expressions';
import type { SpokenDate } from '../mentions';
import type { Chart } from './chart';

const DASHED_PAIR = /\b\d\d?-\d\d?\b(?![:.-]\d)/g;
const SPACED_DATE = new RegExp(
  [
    /(?<![\d:./-])\d\d?( [/.-] |[/.-] | )\d\d?\1(?:20[2-9]\d)(?![\d:-])/, // 14 03 2027
    /\b202\d(?: [/-] \d\d? [/-] | \d\d )\d\d?(?![\d:-])/, // 2027 / 3 / 14
    /(?<![\d:./-]|[/-] )\d\d? \/ \d\d?(?![\d:]| ?[/-]|[.h]\d)/, // 14 / 3
    /(?<![\d:.]|\. )\d\d?\. \d\d?(?=\.(?! ?\d+\.| ?\d{4}|\d))/, // 3. 14.
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);
const ROMAN_MONTHS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii'];
const ROMAN_DATE = /(?<![\d:.-])(\d\d?)(\. ?|[/ -])([ivx]{1,4})\b(?:(?:\. ?|[/ -])(20\d\d)\b|\2(2[5-9])\b)?/g;
/** "1º/3", "1er/03/2027" */
const ORDINAL_DATE = /\b1(?:\.?[o°]|er|ro)\/\d\d?(?:\/(?:20)?\d\d)?(?![\do°])/g;
const ISO_WEEK_DATE = /\b(20\d\d)-?w([0-5]\d)-?([1-7])\b/g;
const ERA_DATES = [
  // "R9.3.14": the Japanese era Reiwa
  { pattern: /(?:\br|令和?)(\d\d?)([./-])(\d\d?)\2(\d\d?)(?!\d)/g, yearOffset: 2018 },
  // "116/3/14": the Minguo calendar of Taiwan
  { pattern: /(?:民[国國]|(?<![\d./]))(1[12]\d)([./])(\d\d?)\2(\d\d?)(?!\.?\d)/g, yearOffset: 1911 },
];

/** Takes the region's order of day and month, or the other order when only that gives a date. */
export function readDate(parts: readonly string[], isMonthFirst: boolean): SpokenDate | undefined {
  const [first = 0, second = 0, third] = parts.map(Number);
  if (parts.length > 3) return undefined;
  if (first >= 1900) return [{ year: first, month: second, day: third ?? 0 }].find(isPossibleDate);
  if (third !== undefined && !/^(19|20)?\d\d$/.test(parts[2] ?? '')) return undefined;
  const year = third === undefined ? {} : { year: third < 100 ? 2000 + third : third };
  const readings = [
    { day: first, month: second, ...year },
    { day: second, month: first, ...year },
  ];
  return (isMonthFirst ? readings.reverse() : readings).find(isPossibleDate);
}

/** "14.III.2027", "14/XI" */
function addRomanDates(chart: Chart): void {
  for (const match of chart.text.folded.matchAll(ROMAN_DATE)) {
    const [text, day = '', separator = '', numeral = '', fullYear, shortYear] = match;
    const year = fullYear ?? shortYear;
    // Without a year, "i", "v", "x" and "vi" are more often words or weekdays.
    if (!year && (numeral.length === 1 || separator === ' ')) continue;
    const month = String(ROMAN_MONTHS.indexOf(numeral) + 1);
    const date = readDate(year ? [day, month, year] : [day, month], false);
    if (date) chart.addItem('date', { start: match.index, end: match.index + text.length, value: date });
  }
}

function addEraDates(chart: Chart): void {
  for (const { pattern, yearOffset } of ERA_DATES) {
    for (const { 0: text, 1: year, 3: month = '', 4: day = '', index } of chart.text.folded.matchAll(
      pattern,
    )) {
      const date = readDate([String(yearOffset + Number(year)), month, day], true);
      if (date) chart.addItem('date', { start: index, end: index + text.length, value: date });
    }
  }
}

/** "2027-W11-3" */
function addIsoWeekDates(chart: Chart): void {
  for (const { 0: text, 1: year, 2: week, 3: day, index } of chart.text.folded.matchAll(ISO_WEEK_DATE)) {
    const firstMonday = getFirstDateOfWeek(`${year}-01-04`, 'mon');
    const date = addDays(firstMonday, (Number(week) - 1) * DAYS_PER_WEEK + Number(day) - 1);
    chart.addItem('date', { start: index, end: index + text.length, value: splitDate(date) });
  }
}

/** Adds the dates that span several numerals: "3-20", "14 03 2027", "14.III.2027". */
export function scanDates(chart: Chart, isMonthFirst: boolean): void {
  for (const { 0: pair, index } of chart.text.folded.matchAll(DASHED_PAIR)) {
    const date = readDate(pair.split('-'), isMonthFirst);
    if (date) chart.addItem('dashedDate', { start: index, end: index + pair.length, value: date });
  }
  for (const { 0: digits, index } of chart.text.folded.matchAll(SPACED_DATE)) {
    const date = readDate(digits.split(/\D+/), isMonthFirst);
    const end = index + digits.length;
    const next = chart.listItemsAt('dot', end)[0]?.next;
    if (date) chart.addItem('date', { start: index, end, next, value: date, score: -0.9 });
  }
  for (const { 0: text, index } of chart.text.folded.matchAll(ORDINAL_DATE)) {
    const date = readDate(text.split(/\D+/), false);
    if (date) chart.addItem('date', { start: index, end: index + text.length, value: date });
  }
  addRomanDates(chart);
  addEraDates(chart);
  addIsoWeekDates(chart);
}
