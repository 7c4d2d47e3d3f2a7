import type { Language } from '../../schedule/languages';
import { isPossibleDate } from '../days/expressions';
import type { Span, SpokenDate, SpokenTime } from '../mentions';
import type { Chart } from './chart';
import { skipSeparators } from './splitText';

/** Japanese counts the hours after midnight on from 24. */
export const MAX_HOUR = 30;

const NUMERAL = new RegExp(
  [
    /\d{4}-\d\d?-\d\d?(?!\d)/, // 2027-03-14
    /\d\d?-\d\d?-(?:20\d\d|2[5-9])(?![:-]?\d)/, // 14-03-27
    /(?<=(?<![\d/])\d\d?-)\d\d?(?=\/\d\d?-\d\d?(?![\d/]))/, // the 1 of 9-1/5-9
    /\d\d?(?::\d\d)+/, // 9:30
    /\d\d?[,;](?:00|30|45)(?!\d)/, // 9,30
    /\d,[27]?5(?![\d:.,-])/, // 1,5
    /\d+(?:\.\d+)+/, // 9.30, 14.3.2027
    /\d+(?:\/\d+(?!:?\d))*/, // 9, 14/3
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);
const DASHED_PAIR = /\b\d\d?-\d\d?\b(?![:.-]\d)/g;
const SPACED_DATE = new RegExp(
  [
    /(?<![\d:./-])\d\d?( [/.-] |[/.-] | )\d\d?\1(?:20[2-9]\d)(?![\d:-])/, // 14 03 2027
    /(?<![\d:./-]|[/-] )\d\d? \/ \d\d?(?![\d:]| ?[/-]|[.h]\d)/, // 14 / 3
    /(?<![\d:.]|\. )\d\d?\. \d\d?(?=\.(?! ?\d+\.| ?\d{4}|\d))/, // 3. 14.
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'g',
);
/** The header of a pasted chat message: "[12/01, 7:20 pm]", "12.01.27, 19:20 - ", "19:20 Ana:". */
const CHAT_TIMESTAMP =
  /\[[^\]\n:-]{0,14}\d(:\d\d)+[^\]\n:-]{0,14}\]|^\d+([./])\d+\2\d+,? \d+:\d\d( [ap]m)?(?= - \D)|^\d\d?:\d\d(?= \p{L}[^\d\n:]{0,20}: ?\D)/gmu;
/** The languages in which "14.10" is more often a date than a time. */
const DOTTED_DATE_LANGUAGES: Language[] = ['de', 'ru', 'ja', 'ko', 'zh'];

interface Conventions {
  language: Language;
  isMonthFirst: boolean;
}

function readClock(hourDigits: string, minuteDigits: string): SpokenTime | null {
  const [hour, minute] = [Number(hourDigits), Number(minuteDigits)];
  if (hourDigits.length > 2 || minuteDigits.length !== 2 || hour > MAX_HOUR || minute > 59) return null;
  return hourDigits.startsWith('0') ? { hour, minute, is24Hour: true } : { hour, minute };
}

/** Takes the region's order of day and month, or the other order when only that gives a date. */
function readDate(parts: readonly string[], isMonthFirst: boolean): SpokenDate | undefined {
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

function addInteger(chart: Chart, span: Span, digits: string): void {
  const value = Number(digits);
  if (digits.length <= 3) chart.addItem('number', { ...span, value });
  if (/^20\d\d$/.test(digits)) chart.addItem('year', { ...span, value });
  const compactDateParts = /^(20\d\d)(\d\d)(\d\d)$/.exec(digits)?.slice(1);
  const date = compactDateParts && readDate(compactDateParts, true);
  if (date) chart.addItem('date', { ...span, value: date });
  const clock = digits.length >= 3 ? readClock(digits.slice(0, -2), digits.slice(-2)) : null;
  if (clock && clock.hour <= 24 && clock.minute % 5 === 0) {
    chart.addItem('compactClock', { ...span, value: clock, isWeak: true });
  }
}

function addDottedNumeral(chart: Chart, span: Span, parts: string[], conventions: Conventions): void {
  const [first = '', second = ''] = parts;
  const clock = parts.length === 2 ? readClock(first, second) : null;
  if (clock) chart.addItem('clock', { ...span, value: clock, score: clock.minute % 5 === 0 ? 0 : -1 });
  if (parts.length === 2) {
    chart.addItem('quantity', { ...span, value: Number(`${first}.${second}`), score: -0.1 });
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

function addSlashedNumeral(chart: Chart, span: Span, parts: string[], { isMonthFirst }: Conventions): void {
  const date = readDate(parts, isMonthFirst);
  if (date) chart.addItem('date', { ...span, value: date });
  const [first = 0, second = 0] = parts.map(Number);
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

/** Adds every reading of each group of digits: "9", "0900", "9:30", "9.30", "14/3", "2027-03-14". */
export function scanNumerals(chart: Chart, conventions: Conventions): void {
  for (const { 0: timestamp, index } of chart.text.folded.matchAll(CHAT_TIMESTAMP)) {
    chart.addItem('ignored', { start: index, end: index + timestamp.length, value: true, score: 1 });
  }
  for (const { 0: pair, index } of chart.text.folded.matchAll(DASHED_PAIR)) {
    const date = readDate(pair.split('-'), conventions.isMonthFirst);
    if (date) chart.addItem('dashedDate', { start: index, end: index + pair.length, value: date });
  }
  for (const { 0: digits, index } of chart.text.folded.matchAll(SPACED_DATE)) {
    const date = readDate(digits.split(/\D+/), conventions.isMonthFirst);
    const end = index + digits.length;
    const next = chart.listItemsAt('dot', end)[0]?.next;
    if (date) chart.addItem('date', { start: index, end, next, value: date, score: -0.9 });
  }
  for (const { 0: numeral, index } of chart.text.folded.matchAll(NUMERAL)) {
    const span = { start: index, end: index + numeral.length };
    const parts = numeral.split(/\D/);
    if (parts.length === 1) {
      addInteger(chart, span, numeral);
    } else if (/:|[,;](00|30|45)/.test(numeral)) {
      const clock = readClock(parts[0] ?? '', parts[1] ?? '');
      if (clock) chart.addItem('clock', { ...span, value: clock });
    } else if (numeral.includes(',')) {
      chart.addItem('quantity', { ...span, value: Number(parts.join('.')) });
    } else if (numeral.includes('.')) {
      addDottedNumeral(chart, span, parts, conventions);
    } else {
      addSlashedNumeral(chart, span, parts, conventions);
    }
  }
}
