import type { DayExpression } from '../mentions';
import { type Candidate, spansOverlap } from './candidates';
import { type Category, type Chart, type Item, startsWithDigit } from './chart';

const UNITS: Category[] = ['dayUnit', 'weekUnit', 'weekend', 'workdayUnit', 'quarterUnit'];
/** After one of these, "days of March" means some days in the month, which stays their frame. */
const PLURAL_DETERMINERS: Category[] = ['article', 'every', 'pluralPosition'];

/** Lists the items of `categories` that directly precede `offset` and belong to no mention. */
type ListUnreadItems = (categories: readonly Category[], offset: number) => Item[];

/** The starts of the `link` words before `offset`, across an article. */
function listLinkStarts(link: Category, offset: number, chart: Chart): number[] {
  return chart
    .listOffsetsBefore(['article'], offset)
    .flatMap((start) => chart.listItemsBefore(link, start))
    .flatMap((word) => (word.isWeak ? [] : word.start));
}

/** "the umpteenth day of March": one day of the month is meant. */
function isPartOfDate(month: Item, listUnread: ListUnreadItems, chart: Chart): boolean {
  const linkStarts = listLinkStarts('of', month.start, chart);
  return (
    linkStarts.some((offset) => listUnread(['position'], offset).length > 0) ||
    linkStarts
      .flatMap((offset) => listUnread(UNITS, offset))
      .some((unit) => !PLURAL_DETERMINERS.some((category) => chart.hasItemBefore(category, unit.start)))
  );
}

/** "the third Friday" without a month, "the second day after Easter" */
function followsPosition({ start }: Item, listUnread: ListUnreadItems, chart: Chart): boolean {
  return listUnread(['position'], start).some(
    (word) => word.value !== 1 && !startsWithDigit(word) && chart.hasItemBefore('article', word.start),
  );
}

/** "the week after Friday" */
function followsUnitAndDirection({ start }: Item, listUnread: ListUnreadItems, chart: Chart): boolean {
  return [...listLinkStarts('after', start, chart), ...listLinkStarts('before', start, chart)].some(
    (offset) => listUnread(UNITS, offset).length > 0,
  );
}

function isPartial(day: Item<DayExpression>, listUnread: ListUnreadItems, chart: Chart): boolean {
  return (
    (day.value.kind === 'month' && isPartOfDate(day, listUnread, chart)) ||
    (['weekday', 'offset'].includes(day.value.kind) && followsPosition(day, listUnread, chart)) ||
    followsUnitAndDirection(day, listUnread, chart)
  );
}

/**
 * Drops each day that is only a part of a longer phrase which no rule reads. The part would resolve to other
 * dates than the phrase means, whereas a request without a day gets a question.
 */
export function removePartialDays(selected: readonly Candidate[], chart: Chart): Candidate[] {
  const known = selected.filter(({ mention }) => mention?.type !== 'stranger');
  const listUnread: ListUnreadItems = (categories, offset) =>
    categories
      .flatMap((category): readonly Item[] => chart.listItemsBefore(category, offset))
      .filter((item) => !item.isWeak && !known.some((candidate) => spansOverlap(candidate, item)));
  return selected.filter((candidate) => {
    const day = candidate.mention?.type === 'day' && chart.findItem('day', candidate);
    return !day || !isPartial(day, listUnread, chart);
  });
}
