import { DAYS_PER_WEEK } from '../../../schedule/dates';
import { type CellReader, isKnownEntry } from '../cells/cellReader';
import { getDayKey } from '../cells/readDayLabel';
import { type Cell, type Line, listCells } from '../grid/grid';
import { enforceLimit, MAX_HEADER_COUNT } from '../limits';
import type { DateParts, DayLabel } from '../types';

/** A sheet's first header must be among this many rows or columns that have a value. */
export const MAX_LINES_BEFORE_HEADER = 60;
const MIN_WEAK_DAY_COUNT = 5;
const MIN_WEAK_STEP_RATIO = 0.75;
const MIN_STEP_RATIO = 0.5;
const SHORTEST_MONTH_LENGTH = 28;

/** The lines `from` to `to`, inclusive, that name the days of one block. */
export interface AxisBand {
  from: number;
  to: number;
}

function isDayStep(first: DateParts, second: DateParts, maxStep: number): boolean {
  if (first.day === undefined || second.day === undefined) return false;
  const daysLeftInMonth = Math.max(0, SHORTEST_MONTH_LENGTH - first.day);
  const step = second.day >= first.day ? second.day - first.day : daysLeftInMonth + second.day;
  const isMonthRight =
    !first.month || !second.month || (first.month === second.month) === second.day > first.day;
  return isMonthRight && step >= 1 && step <= maxStep;
}

function isStep(first: DayLabel, second: DayLabel, maxStep: number): boolean {
  const isWeekdayStep = first.weekdays.some((from) =>
    second.weekdays.some((to) => to !== from && (to - from + DAYS_PER_WEEK) % DAYS_PER_WEEK <= maxStep),
  );
  return (
    isWeekdayStep ||
    isDayStep(first.dayFirst, second.dayFirst, maxStep) ||
    isDayStep(first.monthFirst, second.monthFirst, maxStep)
  );
}

/** The fraction of neighbouring labels in which the second is at most `maxStep` days after the first. */
export function getStepRatio(labels: readonly DayLabel[], maxStep: number): number {
  const steps = labels.filter((label, index) => {
    const next = labels[index + 1];
    return next && isStep(label, next, maxStep);
  });
  return labels.length > 1 ? steps.length / (labels.length - 1) : 1;
}

export function isDescending(labels: readonly DayLabel[]): boolean {
  return getStepRatio([...labels].reverse(), 1) > getStepRatio(labels, 1);
}

/** The labels of `line`, a day that is repeated over several positions once. */
export function listLabels(line: Line, reader: CellReader): DayLabel[] {
  const labels = listCells(line)
    .map(({ text }) => reader.readDayLabel(text))
    .filter((label) => label !== null)
    // Equal texts share one label object, and comparing those is cheaper than computing their keys.
    .filter((label, index, all) => label !== all[index - 1]);
  const keys = labels.map(getDayKey);
  return labels.filter((_, index) => keys[index] !== keys[index - 1]);
}

function isEntryCell({ text }: Cell, reader: CellReader): boolean {
  return !reader.readDayLabel(text) && isKnownEntry(text, reader);
}

function countEntries(line: Line, reader: CellReader): number {
  return listCells(line).filter((cell) => isEntryCell(cell, reader)).length;
}

function isInOrder(labels: readonly DayLabel[], maxStep: number, minRatio: number): boolean {
  return [labels, [...labels].reverse()].some((ordered) => getStepRatio(ordered, maxStep) >= minRatio);
}

/** Numbers and initials are days only in a long run without gaps, since codes and counts look the same. */
function isAxis(line: Line, minDayCount: number, reader: CellReader): boolean {
  const labels = listLabels(line, reader);
  const strongLabels = labels.filter(({ isWeak }) => !isWeak);
  const hasCounts = reader.matchWords(listCells(line)[0]?.text ?? '').exactRole === 'total';
  const isRun =
    (strongLabels.length >= minDayCount && isInOrder(strongLabels, DAYS_PER_WEEK, MIN_STEP_RATIO)) ||
    (!hasCounts && labels.length >= MIN_WEAK_DAY_COUNT && isInOrder(labels, 1, MIN_WEAK_STEP_RATIO));
  return isRun && countEntries(line, reader) < labels.length;
}

/** True when `line` has only days in order where `axis` has days: the short first or last week of a month. */
function isShortAxis(line: Line, axis: Line, acceptsWeak: boolean, reader: CellReader): boolean {
  const isDayPosition = (position: number): boolean =>
    reader.readDayLabel(axis[position]?.text ?? '') !== null;
  const cells = listCells(line.filter((_, position) => isDayPosition(position)));
  const isDay = ({ text }: Cell): boolean => {
    const label = reader.readDayLabel(text);
    return (
      label !== null &&
      label.remainder === '' &&
      (!label.isWeak || acceptsWeak) &&
      (!label.isWeak || !isKnownEntry(text, reader))
    );
  };
  if (cells.length === 0 || !cells.every(isDay)) return false;
  const hasOwnLabel = line.some(
    (cell, position) =>
      cell &&
      !isDayPosition(position) &&
      cell.text !== axis[position]?.text &&
      !/\d/.test(cell.text) &&
      (reader.matchWords(cell.text).role ?? 'total') === 'total',
  );
  const labels = listLabels(cells, reader);
  const isAtMonthEdge = labels.some(
    ({ isWeak, dayFirst: { day = 1 } }) => !isWeak || day === 1 || day >= SHORTEST_MONTH_LENGTH,
  );
  return !hasOwnLabel && (isAtMonthEdge || labels.length > 2) && isInOrder(labels, 1, MIN_STEP_RATIO);
}

/** True when `line` starts with the day after `lastLabel`, in the position of the first day of `axis`. */
function continuesAxis(line: Line, axis: Line, lastLabel: DayLabel | undefined, reader: CellReader): boolean {
  const firstPosition = axis.findIndex((cell) => cell && reader.readDayLabel(cell.text));
  const first = reader.readDayLabel(line[firstPosition]?.text ?? '');
  return Boolean(first && lastLabel && isStep(lastLabel, first, 1) && first.dayFirst.day !== 1);
}

/** A line with a shift under a day is no header, even when Excel has turned its other shifts into dates. */
function isPersonLine(line: Line, axis: Line, reader: CellReader): boolean {
  return line.some(
    (cell, position) => cell && reader.readDayLabel(axis[position]?.text ?? '') && isEntryCell(cell, reader),
  );
}

/** The headers of the blocks in `lines`. Neighbouring lines, such as weekdays over dates, are one band. */
export function findAxisBands(lines: readonly Line[], minDayCount: number, reader: CellReader): AxisBand[] {
  const bands: AxisBand[] = [];
  let axis: Line | undefined;
  let lastLabel: DayLabel | undefined;
  let dayCount = 0;
  for (const [index, line] of lines.entries()) {
    const band = bands.at(-1);
    if (!band && index >= MAX_LINES_BEFORE_HEADER) break;
    const followsBand = band?.to === index - 1;
    if (axis && isPersonLine(line, axis, reader)) continue;
    if (isAxis(line, minDayCount, reader)) {
      axis = line;
      lastLabel = listLabels(line, reader).at(-1);
    } else {
      if (!axis) continue;
      const acceptsWeak = followsBand || continuesAxis(line, axis, lastLabel, reader);
      if (!isShortAxis(line, axis, acceptsWeak, reader)) continue;
    }

    dayCount += listLabels(line, reader).length;
    enforceLimit('tooManyCells', dayCount, MAX_HEADER_COUNT);
    const lineAbove = lines[index - 1] ?? [];
    // A single full date above the days is a title.
    const startsAbove =
      isShortAxis(lineAbove, line, true, reader) &&
      listLabels(lineAbove, reader).some((label, labelIndex) => labelIndex > 0 || label.isWeak);
    if (band && followsBand) band.to = index;
    else bands.push({ from: startsAbove ? index - 1 : index, to: index });
  }
  return bands;
}
