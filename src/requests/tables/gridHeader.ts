import type { RequestContext } from '../mentions';
import { getColumnRole, isDittoMark } from '../words/columnHeadings';
import { foldText } from '../words/foldText';
import { getCellType, hasMention } from './cellTypes';
import { expandDayLabels } from './dayLabels';
import { foldCell, type Fragment, hasWords, joinFragments, type RowWriter } from './fragment';

const MIN_HEADING_COUNT = 2;
/** A shorter heading of a side column is more likely a weekday: "ma", "с", "日". */
const MIN_SIDE_HEADING = /^(.{3}|[\u3040-\ud7a3]{2})/;

interface Headings {
  type: 'day' | 'person' | 'shift';
  cells: Fragment[];
}

/** "Role", "Notes" or "Total" beside the days. */
function isSideHeading(cell: Fragment): boolean {
  const heading = foldCell(cell);
  return !hasWords(cell) || (MIN_SIDE_HEADING.test(heading) && getColumnRole(heading) !== undefined);
}

function listHeadingCells(header: readonly Fragment[]): Fragment[] {
  return header.slice(1).filter((cell) => !isSideHeading(cell));
}

/** False for the first cell of a row: "Ana | Mon | Tue", "Mon | Ana | Ben". */
function isCorner(cell: Fragment, context: RequestContext): boolean {
  if (hasMention(cell, ['person'], context)) return false;
  return (
    getColumnRole(foldCell(cell)) !== undefined ||
    (!hasMention(cell, ['preset', 'hours'], context) && getCellType(cell, context) !== 'day')
  );
}

/** The headings as they are repeated in each row, when all are days, all are people or all are shifts. */
function readHeadings(header: readonly Fragment[], context: RequestContext): Headings | undefined {
  const [corner] = header;
  const cells = listHeadingCells(header);
  if (!corner || cells.length < MIN_HEADING_COUNT || !isCorner(corner, context)) return undefined;
  const days = expandDayLabels(cells, context.language);
  if (days.every((cell) => getCellType(cell, context) === 'day')) return { type: 'day', cells: days };
  if (cells.every((cell) => getCellType(cell, context) === 'person')) return { type: 'person', cells };

  const isShift = (cell: Fragment): boolean =>
    context.presets.some(({ name }) => foldText(name).folded === foldCell(cell)) ||
    (hasMention(cell, ['preset', 'hours'], context) &&
      !hasMention(cell, ['person', 'stranger', 'day'], context));
  // "Zoe | Early | Late" is a stranger's row.
  const isDayColumn = !hasWords(corner) || getColumnRole(foldCell(corner)) === 'day';
  return isDayColumn && cells.every(isShift) ? { type: 'shift', cells } : undefined;
}

export function isDayHeader(header: readonly Fragment[], context: RequestContext): boolean {
  return readHeadings(header, context)?.type === 'day';
}

/** Each ditto mark takes the text of the cell on its left. */
function expandDittoMarks(cells: readonly Fragment[]): Fragment[] {
  const expanded: Fragment[] = [];
  for (const cell of cells) {
    const previous = expanded.length > 1 ? expanded.at(-1) : undefined;
    expanded.push(previous && isDittoMark(foldCell(cell)) ? { ...cell, text: previous.text } : cell);
  }
  return expanded;
}

/** For a header of days, people or shifts, a writer of rows such as "Ana: Mon: 9-5, Tue: off". */
export function readGridHeader(header: readonly Fragment[], context: RequestContext): RowWriter | undefined {
  const headings = readHeadings(header, context)?.cells;
  if (!headings) return undefined;
  const columnIndexes = listHeadingCells(header).map((cell) => header.indexOf(cell));
  return (row) => {
    const cells = expandDittoMarks(row);
    const entries = columnIndexes.map((columnIndex, index) => {
      const [heading, cell] = [headings[index], cells[columnIndex]];
      return heading && hasWords(cell) ? joinFragments([[heading], [cell]], ': ') : [];
    });
    const line = joinFragments(entries, ', ');
    // A number or a role may precede the name.
    const leadingCells = cells.slice(0, columnIndexes[0]);
    const rowHeading =
      leadingCells.slice(1).find((cell) => hasMention(cell, ['person'], context)) ?? cells[0];
    return rowHeading && line.length > 0 ? joinFragments([[rowHeading], line], ': ') : [];
  };
}
