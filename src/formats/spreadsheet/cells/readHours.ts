import { isMonthFirst } from '../../../requests/days/regions';
import { spansOverlap } from '../../../requests/find/candidates';
import { getLiteralMinutes } from '../../../requests/hours/clockReadings';
import { containsRange, resolveRange } from '../../../requests/hours/resolveHours';
import type { SpokenTime } from '../../../requests/mentions';
import { MAX_SHIFT_MINUTES } from '../../../schedule/limits';
import { getWallClockMinutes, toMinutes } from '../../../schedule/times';
import type { TimeRange } from '../../../schedule/types';
import type { Entry, ParseContext } from '../types';
import { matchWords } from '../words/sheetWords';
import { getRemainder, isEveningWord, parseCell, selectLongest } from './parseCell';
import { areRangesOverlapping } from './ranges';
import { readDayLabel } from './readDayLabel';
import { removeNextDayMarks } from './readTime';

const LAST_HOUR = 24;
const CLOCK_TIME = String.raw`(\d\d?(?:[:.,h]\d\d|h))`;
/** Two ranges, whichever signs join them: "9h/12h - 14h/18h". */
const FOUR_TIMES = new RegExp(`^${new Array(4).fill(CLOCK_TIME).join(String.raw`[-–/\s]+`)}$`, 'i');

export interface WrittenRange {
  from: SpokenTime;
  to: SpokenTime;
}

/** The work in one day's ranges. A range inside an earlier one is its break. `text` is what they were read from. */
export function resolveRanges(
  written: readonly WrittenRange[],
  text: string,
  { presets }: ParseContext,
): Entry {
  const ranges: TimeRange[] = [];
  const breaks: TimeRange[] = [];
  let isAssumed = false;
  for (const { from, to } of written) {
    const { range, alternative } = resolveRange(from, to, { presets, shifts: [] });
    const previous = ranges.at(-1);
    if (previous && containsRange(previous, range)) {
      breaks.push(range);
      continue;
    }
    // The second half of "11-3, 6-10" is in the evening.
    const isLater =
      previous && alternative && range.start < previous.end && alternative.start >= previous.end;
    const chosen = isLater ? alternative : range;
    if (getWallClockMinutes(chosen) > MAX_SHIFT_MINUTES) return { kind: 'unread', reason: 'tooLong' };
    if (ranges.some((other) => areRangesOverlapping(other, chosen)))
      return { kind: 'unread', reason: 'unclear' };
    isAssumed ||= !from.dayPart && !to.dayPart && toMinutes(chosen.start) !== getLiteralMinutes(from);
    ranges.push(chosen);
  }
  return { kind: 'work', ranges, breaks, hasOwnTimes: true, assumedFrom: isAssumed ? text : undefined };
}

/** Excel turns a typed 9-5 into 5 September or 9 May, by region, and 9-17 into 17 September or September 2017. */
function readConvertedRange(text: string, context: ParseContext): Entry | null {
  if (!/^(\d{4}-\d\d-\d\d|\d\d?[./]\d\d?[./]\d{4}|\d\d?[-.] ?\p{L}{3,4}\.?|\p{L}{3,4}\.?-\d\d)$/u.test(text))
    return null;
  const isRegionMonthFirst = isMonthFirst(context);
  const {
    day,
    month,
    year = 0,
  } = readDayLabel(text, context)?.[isRegionMonthFirst ? 'monthFirst' : 'dayFirst'] ?? {};
  if (day === undefined || month === undefined) return null;
  if (day > LAST_HOUR) return { kind: 'unread', reason: 'unclear' };
  const isYearAnHour = day === 1 && year % 100 > 12 && year % 100 <= LAST_HOUR;
  const startsWithMonth = isYearAnHour || isRegionMonthFirst || /^\D/.test(text);
  const [from, to] = startsWithMonth ? [month, isYearAnHour ? year % 100 : day] : [day, month];
  const range = { from: { hour: from, minute: 0 }, to: { hour: to, minute: 0 } };
  return { ...resolveRanges([range], text, context), assumedFrom: text };
}

/** Respells what only cells have, so that the grammar of requests reads it. */
function normalizeHours(text: string): string {
  return (
    removeNextDayMarks(text)
      .replace(/(\d) ?[ー∼÷]/g, '$1-')
      .replace(/٫/g, ':')
      // Arabic also joins a range with a colon, and German shortens "und".
      .replace(/(\p{Nd} ?[صم]) ?: ?(?=\p{Nd})/gu, '$1-')
      .replace(/ u\. /gi, ' ; ')
      .replace(/[①-⑳]/g, ' ')
      .replace(/12 ?(nn|mn)\b/gi, (_, mark: string) => (mark.toLowerCase() === 'nn' ? '12pm' : '12am'))
      .replace(/^(\d\d?)\/00$/, '$1-24')
      .replace(FOUR_TIMES, '$1-$2 ; $3-$4')
      // "9.5-17.5" is in decimal hours.
      .replace(/^\d\d?(\.[05])?[-~〜～]\d\d?(\.[05])?$/, (range) =>
        range.replace(/\.5/g, ':30').replace(/\.0/g, ':00'),
      )
      // After a range, "Till 2" is a checkout.
      .replace(/([-–] ?\d\S*(?: [ap]m)?\s+)till(?= \d\d?$)/i, '$1; ')
      // A range that is wrapped, or written as a start over an end.
      .replace(/\s*([-–~〜～])\s*/g, (spaced, dash: string) => (spaced.includes('\n') ? dash : spaced))
      .replace(/^([\d:.h]+(?: ?[ap]m)?)\s*\n\s*(?=[\d:.h]+( ?[ap]m)?$)/i, '$1-')
      // The middle of "8-12/14-18" or "8h30/12h30" is no date.
      .replace(/([-–~〜～] ?[\d:.h]+) ?[/,;\n ]\s*(?=[\d:.h]+ ?[-–~〜～] ?\d)/g, '$1 ; ')
      .replace(/(h\d\d)\//gi, '$1 / ')
  );
}

/** Under hours with minutes or am and pm, "Tables 10-15" is a label, and "Lunch 12-1" a break. */
function removeNumberedLabel(text: string, { languages }: ParseContext): string {
  const [, hours, label = ''] =
    /^(.*\d(?::\d\d| ?[ap]m?)\b.*)\n(\p{L}{3,}) \d\d?[-–]\d\d?$/iu.exec(text) ?? [];
  return hours === undefined || matchWords(label, languages).role ? text : hours;
}

/** "Night (11-7)" starts at 23:00. */
function moveToEvening({ from, to }: WrittenRange): WrittenRange {
  const isAmbiguous = [from, to].every(({ hour, dayPart, is24Hour }) => hour <= 12 && !dayPart && !is24Hour);
  return { from: isAmbiguous && from.hour >= 6 ? { ...from, dayPart: 'night' } : from, to };
}

/** The hours that `text` spells out, whatever label is beside them. Null when it has none, or says more. */
export function readHours(text: string, context: ParseContext): Entry | null {
  if (!/\p{N}/u.test(text)) return null;
  const converted = readConvertedRange(text, context);
  if (converted) return converted;
  const chart = parseCell(normalizeHours(removeNumberedLabel(text, context)), context);
  const items = selectLongest(
    chart.listItems('hours').filter((item) => /\d/.test(item.text) && /\D/.test(item.text)),
  );
  if (items.length === 0) return null;

  const remainder = getRemainder(chart, items);
  const { exact, partial } = matchWords(remainder, context.languages);
  const isBreakLabel = partial.includes('break');
  // "10-2, 5-close" has a second shift without an end, "Sick 9-5" is not work, and "9-5?" is not settled.
  const hasOpenRange = chart
    .listItems('time')
    .some(
      (time) =>
        /\d/.test(time.text) &&
        chart.hasItemAt('dash', time.end) &&
        !items.some((item) => spansOverlap(item, time)),
    );
  if (hasOpenRange || (exact.includes('off') && !isBreakLabel) || text.includes('?'))
    return { kind: 'unknown', code: text };
  const isEvening = items.length === 1 && remainder !== '' && isEveningWord(remainder, context);
  return resolveRanges(
    items.map(({ value }) => (isEvening ? moveToEvening(value) : value)),
    text,
    context,
  );
}
