import type { CellReader } from '../cells/cellReader';
import { getDayKey } from '../cells/readDayLabel';
import { type Cell, type Line, listCells } from '../grid/grid';
import type { TableDay } from '../types';
import { getStepRatio, listLabels } from './dayAxis';

/** From a Friday to a Monday. */
const MAX_RUN_STEP = 3;

export function isSameDay(first: TableDay, second: TableDay): boolean {
  // "S S" is Saturday and Sunday.
  const isAmbiguous = first.label.weekdays.length > 1 && first.label.dayFirst.day === undefined;
  return first.cell === second.cell || (!isAmbiguous && getDayKey(first.label) === getDayKey(second.label));
}

function hasMonth({ label }: TableDay): boolean {
  return label.dayFirst.month !== undefined;
}

function areInRun(first: TableDay | undefined, second: TableDay | undefined): boolean {
  if (!first || !second) return false;
  return isSameDay(first, second) || getStepRatio([first.label, second.label], MAX_RUN_STEP) > 0;
}

/** Only the cells of `line` that are days. A title has a date too, but it is not next to the day that follows it. */
function filterDayCells(line: Line, reader: CellReader): Line {
  const days = listCells(line).map((cell) => {
    const label = reader.readDayLabel(cell.text);
    return label ? { cell, label } : undefined;
  });
  const runFlags = days.map((day, index) => areInRun(days[index - 1], day) || areInRun(day, days[index + 1]));
  const firstRunIndex = runFlags.indexOf(true);
  const firstOfRun = days[firstRunIndex];
  const isTitle = (day: TableDay, index: number): boolean => {
    if (runFlags[index]) return false;
    // Outside a run of days, "3月" is March rather than Monday the 3rd.
    if (!hasMonth(day)) return /^\p{Nd}+ ?[月월]$/u.test(day.cell.text);
    if (day.label.remainder !== '') return true;
    // Beside days without a month, "Feb-27" is their title and "7-14" the hours of a legend.
    if (firstOfRun && !hasMonth(firstOfRun)) return true;
    const isBeforeHeader = firstOfRun !== undefined && days.slice(index, firstRunIndex).includes(undefined);
    return isBeforeHeader && (isSameDay(day, firstOfRun) || !areInRun(day, firstOfRun));
  };
  // In a line of numbered days, a lone initial is a code of the legend.
  const isNumbered = days.filter((day) => day?.label.dayFirst.day).length * 2 > days.length;
  const isCode = ({ label }: TableDay): boolean =>
    isNumbered && label.isWeak && label.dayFirst.day === undefined;
  const dayCells = new Set<Cell | undefined>(
    days.flatMap((day, index) => (day && !isTitle(day, index) && !isCode(day) ? day.cell : [])),
  );
  return line.map((cell) => (dayCells.has(cell) ? cell : undefined));
}

/** A line of week numbers, or a date that is merged over a week, says nothing of single days. */
export function listDayLines(band: readonly Line[], reader: CellReader): Line[] {
  const lines = band.map((line) => filterDayCells(line, reader));
  const countDays = (line: Line): number => listLabels(line, reader).length;
  const [densestLine = []] = [...lines].sort((first, second) => countDays(second) - countDays(first));
  return lines.filter((line) => {
    const isFilled = line.map(Boolean);
    return (
      countDays(line) * 2 >
      countDays(densestLine.slice(isFilled.indexOf(true), isFilled.lastIndexOf(true) + 1))
    );
  });
}
