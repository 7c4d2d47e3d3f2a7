import type { Chart, Item } from '../../../requests/find/chart';
import { narrowByPreferences } from '../../../requests/narrowByPreferences';
import { normalizeDates, parseCell, selectLongest } from '../cells/parseCell';
import type { DateOrder, DateParts, ParseContext } from '../types';
import { matchWords } from '../words/sheetWords';

const MAX_CAPTION_LENGTH = 200;
/** "Week 2" may count the weeks of a month or of a rotation. */
const MAX_ORDINAL_WEEK = 6;
const MAX_ISO_WEEK = 53;

/** What a title says about its table: the first date or month in it, the year, or a week of the year. */
export interface Caption extends DateParts {
  isoWeek?: number;
  /** True also for "Week 2", which gives no date. */
  hasWeekNumber?: boolean;
  /** "Week ending 7 March" */
  isEnd?: boolean;
  /** "March to April" */
  hasLaterMonth?: boolean;
}

/** Without the part from a word such as "printed" on. */
function removeMetadata(text: string, { languages }: ParseContext): string {
  if (!matchWords(text, languages).partial.includes('metadata')) return text;
  const words = text.split(/\s+/);
  const index = words.findIndex((_, last) =>
    matchWords(words.slice(0, last + 1).join(' '), languages).partial.includes('metadata'),
  );
  return words.slice(0, index).join(' ');
}

function readWeek(chart: Chart): Pick<Caption, 'isoWeek' | 'hasWeekNumber'> {
  for (const { value } of chart.listItems('frame')) {
    if (value.kind === 'isoWeek') return { isoWeek: value.week, hasWeekNumber: true };
  }
  const hasOnlyYear = chart.listItems('year').length > 0 && chart.listItems('month').length === 0;
  const numbers = chart.listItems('weekUnit').flatMap(({ start, next }) => {
    const [, following] =
      /^[\s:#]*(?:n[o°r]?\.?\s*)?(\d\d?)(?![\d./:])/.exec(chart.text.folded.slice(next)) ?? [];
    return following
      ? [Number(following)]
      : chart.listItemsBefore('dayNumber', start).map(({ value }) => value);
  });
  const isoWeek = numbers.find(
    (week) => (hasOnlyYear || week > MAX_ORDINAL_WEEK) && week >= 1 && week <= MAX_ISO_WEEK,
  );
  return { isoWeek, hasWeekNumber: numbers.length > 0 };
}

/** The 12 of "12–18 April", which has no month of its own. */
function findRangeStart(chart: Chart, date: Item<DateParts>): DateParts | undefined {
  const before = chart.text.folded.slice(0, date.start);
  const [, digits, link = ''] =
    /(?:^|[^\d./:])(\d\d?)(?:\.|\p{L}{1,2})? ?(-|[\p{L}\p{M}]{1,7}'?) ?$/u.exec(before) ?? [];
  const isLink = (['dayLink', 'dayTo', 'timeLink'] as const).some((category) =>
    chart.hasItemAt(category, before.lastIndexOf(link)),
  );
  const { day: lastDay = 0, month = 0, year } = date.value;
  const start = before.lastIndexOf(digits ?? '');
  const isWeekNumber =
    chart.hasItemBefore('weekNumberPrefix', start) ||
    (chart.hasItemBefore('weekUnit', start) && before.endsWith(' - '));
  if (digits === undefined || !isLink || isWeekNumber) return undefined;
  const day = Number(digits);
  if (day <= lastDay) return { day, month, year };
  return month > 1 ? { day, month: month - 1, year } : { day, month: 12, year: year && year - 1 };
}

function listDates(chart: Chart): Item<DateParts>[] {
  const dates = chart
    .listItems('date')
    .filter((item) => item.value.month !== undefined && /\d/.test(item.text));
  const isSplitAt = (offset: number): boolean =>
    dates.some(({ start, end }) => start < offset && offset < end);
  // The middle of "March 29 - April 4" is not 29 April.
  const joinsTwoDates = ({ start, end, text }: Item): boolean =>
    text.includes('-') && isSplitAt(start) && isSplitAt(end);
  // The 13 of "Week 13 March 29" and the 5 of "3월 5주차" count weeks.
  const hasWeekNumber = ({ start, end, text }: Item): boolean =>
    (/^\d/.test(text) && chart.hasItemBefore('weekUnit', start) && isSplitAt(end)) ||
    (/[월月] ?\d$/.test(text) && chart.hasItemAt('weekUnit', end));
  return selectLongest(dates.filter((item) => !joinsTwoDates(item) && !hasWeekNumber(item)));
}

export function readCaption(caption: string, context: ParseContext, order: DateOrder): Caption {
  const text = normalizeDates(removeMetadata(caption.slice(0, MAX_CAPTION_LENGTH), context), context)
    .replace(/[\s_]+/g, ' ')
    // A Japanese fiscal year ends in March of the next calendar year.
    .replace(/(20\d\d)年度 ?(?=[1-3]月)/, (fiscalYear, year: string) =>
      context.languages[0] === 'ja' ? `${Number(year) + 1}年` : fiscalYear,
    )
    // "2027-03" and "03.2027", in the form that the grammar reads as a month.
    .replace(
      /(^|[^\d./-])(20\d\d[.-]\d\d?|\d\d?[.-]20\d\d)(?![./-]? ?\d)/,
      (_, before: string, month: string) => before + month.replace(/[.-]/, '/'),
    );
  const chart = parseCell(text, context, order);
  const dates = listDates(chart);
  const months = selectLongest(
    chart
      .listItems('frame')
      .flatMap((item) =>
        item.value.kind === 'month'
          ? { ...item, value: { month: item.value.month, year: item.value.year } }
          : [],
      ),
  );
  const items: Item<DateParts>[] =
    dates.length > 0 ? dates : narrowByPreferences(months, [({ isWeak }) => !isWeak]);
  const [first, last] = [items[0], items.at(-1)];
  const week = readWeek(chart);
  const writtenYear = last?.value.year ?? chart.listItems('year')[0]?.value;
  if (!first || !last) return { year: writtenYear, ...week };

  const { day, month = 0, year } = (dates[0] && findRangeStart(chart, dates[0])) ?? first.value;
  // In "28 December to 3 January 2027" the year is that of the end.
  const crossesYear = month > (last.value.month ?? month);
  return {
    day,
    month,
    year: year ?? (writtenYear && writtenYear - Number(crossesYear)),
    ...week,
    isEnd:
      items.length === 1 &&
      day === first.value.day &&
      matchWords(text, context.languages).partial.includes('weekEnding'),
    hasLaterMonth: last.value.month !== month,
  };
}
