import type { CellReader } from '../cells/cellReader';
import { getDayKey, mergeDayLabels } from '../cells/readDayLabel';
import { readCaption } from '../dates/readCaption';
import { type Cell, type Line, listCells } from '../grid/grid';
import type { DayLabel, TableDay } from '../types';
import { getStepShare, listLabels } from './dayAxis';
import { isEdgeRole } from './readSlot';

/** From a Friday to a Monday. */
const MAX_RUN_STEP = 3;

/** A day of a block, and the positions in each line that belong to it. */
export interface DaySpan {
  day: TableDay;
  positions: number[];
}

/** "Rota from 8 March" has a date, but unlike "8 March, stocktake" it is not one of a run. */
function removeTitles(line: Line, reader: CellReader): Line {
  const days = listCells(line).flatMap((cell) => {
    const label = reader.readDayLabel(cell.text);
    return label ? { cell, label } : [];
  });
  const areInRun = (first: TableDay | undefined, second: TableDay | undefined): boolean =>
    first !== undefined &&
    second !== undefined &&
    (first.label.dayFirst.month === undefined) === (second.label.dayFirst.month === undefined) &&
    (getStepShare([first.label, second.label], MAX_RUN_STEP) > 0 ||
      (isSameDay(first, second) && first.label.remainder !== '' && second.label.remainder !== ''));
  const dayCells = new Set<Cell | undefined>(
    days
      .filter(
        (day, index) =>
          day.label.remainder === '' ||
          day.label.dayFirst.month === undefined ||
          areInRun(days[index - 1], day) ||
          areInRun(day, days[index + 1]),
      )
      .map(({ cell }) => cell),
  );
  return line.map((cell) => (dayCells.has(cell) ? cell : undefined));
}

/** A line of week numbers, or a date that is merged over a week, says nothing of single days. */
function listDayLines(band: readonly Line[], reader: CellReader): Line[] {
  const lines = band.map((line) => removeTitles(line, reader));
  const countDays = (line: Line): number => listLabels(line, reader).length;
  const [finest = []] = [...lines].sort((first, second) => countDays(second) - countDays(first));
  return lines.filter((line) => {
    const isFilled = line.map(Boolean);
    return (
      countDays(line) * 2 > countDays(finest.slice(isFilled.indexOf(true), isFilled.lastIndexOf(true) + 1))
    );
  });
}

function readDayAt(dayLines: readonly Line[], position: number, reader: CellReader): TableDay | null {
  const days = dayLines.flatMap((line) => {
    const cell = line[position];
    const label = cell && reader.readDayLabel(cell.text);
    return label ? { cell, label } : [];
  });
  const main = days.find(({ label }) => label.dayFirst.month !== undefined) ?? days[0];
  return main
    ? { cell: main.cell, label: days.map(({ label }) => label).reduce(mergeDayLabels, main.label) }
    : null;
}

/** A month that is written over its first day, or before it, dates that day. A single month is a caption instead. */
function addMonths(spans: readonly DaySpan[], line: Line, reader: CellReader): void {
  const months = listCells(line).flatMap((cell) => {
    const { month, year, day } = reader.readDayLabel(cell.text)
      ? {}
      : readCaption(cell.text, reader.context, 'dayFirst');
    return month !== undefined && day === undefined ? { position: line.indexOf(cell), month, year } : [];
  });
  if (months.length < 2) return;
  for (const { position, ...parts } of months) {
    const day = spans.find(({ positions: [first = 0] }) => first >= position)?.day;
    if (!day || day.label.dayFirst.day === undefined || day.label.dayFirst.month !== undefined) continue;
    const monthLabel: DayLabel = { ...day.label, dayFirst: parts, monthFirst: parts };
    day.label = mergeDayLabels(day.label, monthLabel);
  }
}

/**
 * The days of a header. A day reaches over the positions after it that have no header of their own, as
 * merged cells do once they are saved as CSV. `isNamePosition` marks the positions that can be no day.
 */
export function listDaySpans(
  band: readonly Line[],
  lineAbove: Line,
  isNamePosition: (position: number) => boolean,
  reader: CellReader,
): DaySpan[] {
  const dayLines = listDayLines(band, reader);
  const spans: DaySpan[] = [];
  let openSpan: DaySpan | undefined;
  let lastHeadedPosition = 0;
  for (const position of (band[0] ?? []).keys()) {
    const day = readDayAt(dayLines, position, reader);
    const hasOtherHeader =
      !day &&
      (isSummaryLabel(lineAbove[position], reader) ||
        band.some((line) => line[position] && !isEdgeHeader(line[position], reader)));
    if (hasOtherHeader || isNamePosition(position)) {
      openSpan = undefined;
      continue;
    }
    if (day && (!openSpan || !isSameDay(day, openSpan.day))) {
      openSpan = { day, positions: [] };
      spans.push(openSpan);
    }
    if (day) lastHeadedPosition = position;
    openSpan?.positions.push(position);
  }

  const lastSpan = spans.at(-1);
  if (lastSpan && spans.length > 1) {
    const maxWidth = Math.max(...spans.slice(0, -1).map(({ positions }) => positions.length));
    lastSpan.positions = lastSpan.positions.filter(
      (position, index) => index < maxWidth || position <= lastHeadedPosition,
    );
  }
  for (const line of [lineAbove, ...band]) addMonths(spans, line, reader);
  return spans;
}

function isEdgeHeader(cell: Cell | undefined, reader: CellReader): boolean {
  return cell !== undefined && isEdgeRole(reader.matchWords(cell.text).exactRole);
}

function isSummaryLabel(cell: Cell | undefined, reader: CellReader): boolean {
  return reader
    .matchWords(cell?.text ?? '')
    .partial.some((category) => category === 'total' || category === 'legend');
}

function isSameDay(first: TableDay, second: TableDay): boolean {
  return first.cell === second.cell || getDayKey(first.label) === getDayKey(second.label);
}
