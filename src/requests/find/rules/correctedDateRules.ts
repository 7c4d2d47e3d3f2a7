import { checkDate } from '../../days/expressions';
import type { SpokenDate } from '../../mentions';
import { type Chart, type Item, startsWithDigit } from '../chart';
import { defineRule, type Rule } from './defineRule';
import { isCount } from './numberRules';

/** The date that a correction before `number` takes back. */
function findCorrectedDate({ start }: Item, chart: Chart): SpokenDate | undefined {
  return chart
    .listOffsetsBefore(['comma'], start)
    .flatMap((offset) => chart.listItemsBefore('correction', offset))
    .flatMap((word) => chart.listOffsetsBefore(['comma', 'dot', 'dash'], word.start))
    .flatMap((offset) => chart.listItemsBefore('date', offset))
    .filter((date) => !date.isWeak && !chart.hasItemBefore('timeCue', date.start))
    .sort((first, second) => first.start - second.start)[0]?.value;
}

function readCorrection(number: Item<number>, chart: Chart): SpokenDate | null {
  const date = startsWithDigit(number) && findCorrectedDate(number, chart);
  const isOtherNumber = isCount(number, chart) || chart.hasItemAt('timeLink', number.next);
  return date && !isOtherNumber ? checkDate({ day: number.value, month: date.month, year: date.year }) : null;
}

/** What corrects a date is a date: "the 23rd, sorry, 24". */
export const CORRECTED_DATE_RULES: readonly Rule[] = [
  defineRule('date', ['number'], ([number], chart) => readCorrection(number, chart), { score: 0.1 }),
];
