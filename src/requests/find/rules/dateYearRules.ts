import { checkDate } from '../../days/expressions';
import type { SpokenDate } from '../../mentions';
import { defineRule, type Rule } from './defineRule';
import { readShortYear } from './yearRules';

function addYear(date: SpokenDate, year: number): SpokenDate | null {
  return date.month !== undefined && date.year === undefined ? { ...date, year } : null;
}

/** Dates that are said with their year. */
export const DATE_YEAR_RULES: readonly Rule[] = [
  // "March, 7th 2027"
  defineRule('date', ['month', 'comma', 'dayNumber', 'comma?', 'year'], ([month, , day, , year], chart) =>
    chart.hasItemBefore('date', month.next)
      ? null
      : checkDate({ day: day.value, month: month.value, year: year.value }),
  ),
  // "14.03.2027 г."
  defineRule('date', ['date', 'yearSuffix'], ([date]) =>
    /[./-]20\d\d$/.test(date.text) ? date.value : null,
  ),
  // "14 Mar 27"
  defineRule('date', ['date', 'slash?', 'of?', 'number'], ([date, , link, number], chart) => {
    const year = link?.isWeak ? null : readShortYear(number, chart);
    const hasCue =
      chart.hasItemBefore('month', date.next) || chart.hasItemBefore('monthNumberLink', number.start);
    return year && hasCue ? addYear(date.value, year) : null;
  }),
  // "14 March 2027", "March 14, 2027", "2027年3月14日", "2027. 3. 14.", "14-Mar-27"
  defineRule('date', ['date', 'comma?', 'dateSeparator?', 'year'], ([date, , , year]) =>
    addYear(date.value, year.value),
  ),
  defineRule('date', ['year', 'possessive?', 'dateSeparator?', 'date'], ([year, , , date]) =>
    addYear(date.value, year.value),
  ),
  defineRule('date', ['year', 'dot', 'dottedNumber', 'dayNumber'], ([year, , month, day]) =>
    checkDate({ year: year.value, month: month.value, day: day.value }),
  ),
  defineRule(
    'date',
    ['dottedNumber', 'dottedNumber', 'dottedNumber'],
    ([shortYear, month, day], chart) => {
      const year = readShortYear(shortYear, chart);
      return year ? checkDate({ year, month: month.value, day: day.value }) : null;
    },
    { score: 1 },
  ),
  defineRule('date', ['dottedNumber', 'dottedNumber', 'year?'], ([day, month, year]) =>
    checkDate({ day: day.value, month: month.value, year: year?.value }),
  ),
  defineRule(
    'date',
    ['number', 'dash', 'month', 'dash', 'number'],
    ([day, , month, , year]) =>
      /^\d\d$/.test(year.text)
        ? checkDate({ day: day.value, month: month.value, year: 2000 + year.value })
        : null,
    { score: 0.6 },
  ),

  // "14 do 3 de 2027"
  defineRule('date', ['number', 'monthNumberLink', 'number', 'of', 'year'], ([day, , month, , year]) =>
    checkDate({ day: day.value, month: month.value, year: year.value }),
  ),
];
