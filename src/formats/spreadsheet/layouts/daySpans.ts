import type { CellReader } from '../cells/cellReader';
import { mergeDayLabels } from '../cells/readDayLabel';
import { readCaption } from '../dates/readCaption';
import { type Cell, type Line, listCells } from '../grid/grid';
import type { DateParts, DayLabel, TableDay } from '../types';
import type { Block } from './block';
import { isSameDay } from './dayLines';
import { isEdgeRole } from './readSlot';

const MONTH_NUMBER = /^(0?[1-9]|1[0-2])[月월]?$/;

/** A day of a block, and the positions in each line that belong to it. */
export interface DaySpan {
  day: TableDay;
  positions: number[];
}

function isEdgeHeader(cell: Cell | undefined, reader: CellReader): boolean {
  return cell !== undefined && isEdgeRole(reader.matchWords(cell.text).exactRole);
}

function isSummaryLabel(cell: Cell | undefined, reader: CellReader): boolean {
  return reader
    .matchWords(cell?.text ?? '')
    .partial.some((category) => category === 'total' || category === 'legend');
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

/** Where the days have numbers, an initial without one heads the count of a code: "M" for mornings. */
function removeCodeHeaders(days: readonly (TableDay | null)[]): (TableDay | null)[] {
  const labels = days.flatMap((day) => day?.label ?? []);
  const isNumbered = labels.filter(({ dayFirst }) => dayFirst.day).length * 2 > labels.length;
  return days.map((day) => (isNumbered && day?.label.isWeak && !day.label.dayFirst.day ? null : day));
}

/** A month that is written over its first day, or before it, dates that day. A single month is a caption instead. */
function addMonths(spans: readonly DaySpan[], line: Line, reader: CellReader): void {
  const hasMonthNumbers =
    listCells(line).some(({ text }) => reader.matchWords(text).exact.includes('month')) &&
    listCells(line).some(({ text }) => MONTH_NUMBER.test(text));
  const readMonth = (text: string): DateParts => {
    if (hasMonthNumbers && MONTH_NUMBER.test(text)) return { month: parseInt(text, 10) };
    return reader.readDayLabel(text) ? {} : readCaption(text, reader.context, 'dayFirst');
  };
  const months = listCells(line).flatMap((cell) => {
    const { month, year, day } = readMonth(cell.text);
    return month !== undefined && day === undefined ? { position: line.indexOf(cell), month, year } : [];
  });
  if (months.length < 2 && !hasMonthNumbers) return;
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
  { band, dayLines, lineAbove }: Block,
  isNamePosition: (position: number) => boolean,
  reader: CellReader,
): DaySpan[] {
  const spans: DaySpan[] = [];
  let openSpan: DaySpan | undefined;
  let lastHeadedPosition = 0;
  const days = removeCodeHeaders((band[0] ?? []).map((_, position) => readDayAt(dayLines, position, reader)));
  for (const [position, day] of days.entries()) {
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
