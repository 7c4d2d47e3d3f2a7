import type { Category, Chart, Item } from '../chart';
import { defineRule, type Rule } from './defineRule';
import { isCount } from './numberRules';

const TIME_STARTS: Category[] = ['number', 'clock', 'noon', 'midnight', 'misheardHour', 'leadingMinutes'];
const TIME_ENDS: Category[] = ['number', 'clock', 'noon', 'misheardHour', 'clockSuffix', 'trailingDayPart'];

function startsRange({ start, next }: Item, chart: Chart): boolean {
  return (
    !chart.hasItemBefore('number', start) &&
    chart
      .listItemsAt('timeLink', next)
      .some(
        (link) => link.text !== '-' && TIME_STARTS.some((category) => chart.hasItemAt(category, link.next)),
      )
  );
}

function endsRange(word: Item, chart: Chart): boolean {
  return (
    !TIME_STARTS.some((category) => category !== 'misheardHour' && chart.hasItemAt(category, word.next)) &&
    !isCount(word, chart) &&
    // The "to" of "through to"
    chart.listItemsBefore('timeLink', word.next).every((link) => link.start === word.start) &&
    chart
      .listItemsBefore('timeLink', word.start)
      .some(
        (link) =>
          link.text !== '-' && TIME_ENDS.some((category) => chart.hasItemBefore(category, link.start)),
      )
  );
}

/** "half past for", "for o'clock", "at for thirty" */
function isPartOfClock({ start, next }: Item, chart: Chart): boolean {
  if (chart.listItemsBefore('leadingMinutes', start).some((minutes) => minutes.text.includes(' ')))
    return true;
  if (chart.hasItemAt('clockSuffix', next)) return true;
  return (
    chart.hasItemBefore('timeCue', start) &&
    (chart.hasItemAt('tens', next) || chart.listItemsAt('trailingDayPart', next).some((part) => !part.isWeak))
  );
}

/** A word that sounds like a number is one where only an hour can stand. */
export const MISHEARD_RULES: readonly Rule[] = [
  defineRule('number', ['misheardHour'], ([word], chart) =>
    startsRange(word, chart) || endsRange(word, chart) || isPartOfClock(word, chart) ? word.value : null,
  ),
];
