import type { Language } from '../../schedule/languages';
import { foldText } from '../words/foldText';
import { WEEKDAY_LABELS } from '../words/weekdayLabels';
import { foldCell, type Fragment } from './fragment';

const DAY_OF_MONTH = /^(0?[1-9]|[12]\d|3[01])$/;
/** "Sat 14", "Sa. 14.1" */
const WORD_AND_DATE = /^(\p{L}+)[., ]+(\d[\d./]*)$/u;

/** A label that fits two weekdays ("T", "S") is read only in a run of consecutive days. */
function readWeekdays(labels: readonly string[], language: Language): string[] | undefined {
  const week = foldText(WEEKDAY_LABELS[language])
    .folded.split(', ')
    .map((words) => words.split(' '));
  const names = week.map(([name = '']) => name);
  const fittingNames = labels.map((label) => {
    const listedWords = week.find((words) => words.includes(label));
    return listedWords?.slice(0, 1) ?? names.filter((name) => label !== '' && name.startsWith(label));
  });
  if (fittingNames.every(({ length }) => length === 1)) return fittingNames.flat();
  const runs = names
    .map((_, first) => labels.map((__, index) => names[(first + index) % names.length] ?? ''))
    .filter((run) => run.every((name, index) => fittingNames[index]?.includes(name)));
  return runs.length === 1 ? runs[0] : undefined;
}

/**
 * `cells` written out, when each is a label that names a day only in a table: "So", "月", "M T W", "14".
 * The English ordinal serves every language, as the finder always reads English.
 */
export function expandDayLabels(cells: readonly Fragment[], language: Language): Fragment[] {
  const labels = cells.map(foldCell);
  if (labels.every((label) => DAY_OF_MONTH.test(label))) {
    return cells.map((cell) => ({ ...cell, text: `${foldCell(cell)}th` }));
  }
  const words = labels.map((label) => label.replace(WORD_AND_DATE, '$1'));
  const weekdays = readWeekdays(words, language) ?? readWeekdays(words, 'en');
  return cells.map((cell, index) => {
    const [, , date = ''] = WORD_AND_DATE.exec(foldCell(cell)) ?? [];
    return weekdays
      ? { ...cell, text: `${weekdays[index]} ${date.replace(DAY_OF_MONTH, '$&th')}`.trim() }
      : cell;
  });
}
