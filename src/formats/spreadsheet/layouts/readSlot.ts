import { containsRange, resolveRange } from '../../../requests/hours/resolveHours';
import type { TimeRange } from '../../../schedule/types';
import { type CellReader, hasCodeShape, isAmount } from '../cells/cellReader';
import { areRangesOverlapping } from '../cells/ranges';
import { isErrorValue } from '../cells/readEntry';
import { resolveRanges, type WrittenRange } from '../cells/readHours';
import type { Cell } from '../grid/grid';
import type { Entry, LocatedEntry } from '../types';
import type { HeaderRole } from '../words/sheetWordTable';

/** A cell of one person's day, with the role that its header gives it. */
export interface SlotCell {
  cell: Cell;
  role: HeaderRole | undefined;
}

type CellPair = [start: Cell | undefined, end: Cell | undefined];

const BREAK_LENGTH = /^0?[01]([:.,]\d\d?)?$/;

export function isEdgeRole(role: HeaderRole | undefined): boolean {
  return role === 'start' || role === 'end';
}

export function listRanges({ entry }: LocatedEntry): TimeRange[] {
  return entry.kind === 'work' ? entry.ranges : [];
}

function pairInOrder(cells: readonly Cell[]): CellPair[] {
  return cells.flatMap((cell, index): CellPair[] => (index % 2 === 1 ? [[cells[index - 1], cell]] : []));
}

/** A start or an end that makes no range: "Off", a time alone, or "17:00" with "close". */
function readUnpairedEdges(pair: CellPair, reader: CellReader): LocatedEntry[] {
  const located = pair
    .flatMap((cell) => (cell ? { cell, entry: reader.readEntry(cell.text) } : []))
    .filter(({ entry }) => entry.kind !== 'blank');
  const time = located.find(({ cell }) => reader.readTime(cell.text));
  if (!time) return located;
  const isCode = located.length > 1 && located.every(({ entry }) => entry.kind === 'unknown');
  const code = located.map(({ cell }) => cell.text).join('–');
  return [
    { cell: time.cell, entry: isCode ? { kind: 'unknown', code } : { kind: 'unread', reason: 'incomplete' } },
  ];
}

function readPairs(pairs: readonly CellPair[], reader: CellReader): LocatedEntry[] {
  const entries: LocatedEntry[] = [];
  const timed: (WrittenRange & { cell: Cell; text: string })[] = [];
  for (const [start, end] of pairs) {
    const [from, to] = [start && reader.readTime(start.text), end && reader.readTime(end.text)];
    if (!start || !end || !from || !to) entries.push(...readUnpairedEdges([start, end], reader));
    // A template shows 00:00 to 00:00 on a day without work.
    else if (from.hour + from.minute + to.hour + to.minute > 0)
      timed.push({ from, to, cell: start, text: `${start.text}–${end.text}` });
  }
  if (!timed[0]) return entries;
  const text = timed.map((range) => range.text).join(', ');
  return [{ cell: timed[0].cell, entry: resolveRanges(timed, text, reader.context) }, ...entries];
}

/** The cells without a start or end header. Single times among them pair up in order. */
function readPlainCells(slot: readonly SlotCell[], reader: CellReader): LocatedEntry[] {
  const isSingleTime = ({ text }: Cell): boolean =>
    reader.readTime(text) !== null && reader.readEntry(text).kind !== 'work';
  const isLength = ({ text }: Cell): boolean =>
    isAmount(text) || isErrorValue(text) || (!text.includes('-') && reader.readTime(text) !== null);
  const cells = slot
    .filter(
      ({ cell, role }) => role === undefined || role === 'shift' || (role === 'hours' && !isLength(cell)),
    )
    .map(({ cell }) => cell);
  const pairs = cells.length > 1 ? pairInOrder(cells.filter(isSingleTime)) : [];
  const pairedCells = pairs.flat();
  // After a start and an end, "0:30" and "7:30" are the lengths of the break and of the shift.
  const hasEdges = slot.some(({ role }) => isEdgeRole(role));
  const rangePairs = pairs.filter(
    ([start], index) => !((hasEdges || index > 0) && BREAK_LENGTH.test(start?.text ?? '')),
  );
  return [
    ...readPairs(rangePairs, reader),
    ...cells
      .filter((cell) => !pairedCells.includes(cell))
      .map((cell) => ({ cell, entry: reader.readEntry(cell.text) })),
  ].filter(({ entry }) => entry.kind !== 'blank');
}

/** A length such as "30" does not say when the break is, and gives none. */
function addBreaks(entry: Entry, breakCells: readonly Cell[], reader: CellReader): Entry {
  if (entry.kind !== 'work' || breakCells.length === 0) return entry;
  const timeCells = breakCells.filter(({ text }) => /\D/.test(text) && reader.readTime(text));
  const texts = [
    ...breakCells.flatMap(({ text }) => text.split(', ')),
    ...pairInOrder(timeCells).map(([start, end]) => `${start?.text}-${end?.text}`),
  ];
  const breaks = texts
    .flatMap((text) => readBreakRange(text, entry.ranges, reader) ?? [])
    .filter((range) => entry.ranges.some((work) => containsRange(work, range)));
  return { ...entry, breaks: [...(entry.breaks ?? []), ...breaks] };
}

function readBreakRange(
  text: string,
  breakWithin: readonly TimeRange[],
  reader: CellReader,
): TimeRange | null {
  const [from, to] = text.split(/[-–~〜～]/).map((part) => reader.readTime(part.trim()));
  return from && to ? resolveRange(from, to, { presets: [], shifts: [], breakWithin }).range : null;
}

/** Beside hours, or after a code, an unknown word is a job or a place. "L" and "5-close" are further shifts. */
function isLabel({ text }: Cell): boolean {
  return !hasCodeShape(text) && !/\d\S* ?[-–~]|[-–~] ?\d/.test(text);
}

function listByRole(slot: readonly SlotCell[], ...roles: HeaderRole[]): Cell[] {
  return slot.filter(({ role }) => role && roles.includes(role)).map(({ cell }) => cell);
}

function findOffCell(cells: readonly Cell[], reader: CellReader): Cell | undefined {
  return cells.find(({ text }) => reader.readEntry(text).kind === 'off');
}

function combineCells(slot: readonly SlotCell[], reader: CellReader): LocatedEntry[] {
  const [starts, ends] = [listByRole(slot, 'start'), listByRole(slot, 'end')];
  const edgePairs = (starts.length > ends.length ? starts : ends).map((_, index): CellPair => [
    starts[index],
    ends[index],
  ]);
  const edgeEntries = readPairs(edgePairs, reader);
  const plainEntries = readPlainCells(slot, reader);
  const entries = [...edgeEntries, ...plainEntries].filter(
    ({ entry }, index, all) => all.findIndex((other) => other.entry === entry) === index,
  );

  const hasEdgeTimes = edgeEntries.some(({ entry }) => entry.hasOwnTimes);
  // Times beside "Holiday" may be the hours of the leave, or of the shift that it replaced.
  const leaveCell = hasEdgeTimes && findOffCell(listByRole(slot, 'shift', 'status'), reader);
  if (leaveCell)
    return [
      {
        cell: leaveCell,
        entry: { kind: 'unknown', code: `${leaveCell.text} ${starts[0]?.text}–${ends[0]?.text}` },
      },
    ];

  const ownRanges = entries.filter(({ entry }) => entry.hasOwnTimes).flatMap(listRanges);
  const hasWork = entries.some(({ entry }) => entry.kind === 'work');
  // A column of shifts names the hours that are beside it. Several such columns may hold a shift each.
  const shiftCells = listByRole(slot, 'shift');
  const namedShiftCell = shiftCells.length === 1 || hasEdgeTimes ? shiftCells[0] : undefined;
  const isRedundant = (located: LocatedEntry, index: number): boolean => {
    const { entry } = located;
    if (entry.kind === 'unknown')
      return (
        (located.cell === namedShiftCell && ownRanges.length > 0) ||
        (plainEntries.includes(located) && isLabel(located.cell) && (ownRanges.length > 0 || index > 0))
      );
    if (entry.kind === 'off') return hasWork;
    if (entry.kind !== 'work' || entry.hasOwnTimes) return false;
    return (
      hasEdgeTimes || entry.ranges.some((range) => ownRanges.some((own) => areRangesOverlapping(own, range)))
    );
  };
  const breakCells = listByRole(slot, 'break');
  return entries
    .filter((located, index) => !isRedundant(located, index))
    .map(({ cell, entry }) => ({ cell, entry: addBreaks(entry, breakCells, reader) }));
}

/** What the cells of one person's day say together. A note counts only where it alone says Off. */
export function readSlot(slot: readonly SlotCell[], reader: CellReader): LocatedEntry[] {
  const mainCells = slot.filter(({ role }) => role !== 'note' && role !== 'detail');
  const key = mainCells.map(({ cell, role }) => `${role} ${cell.text}`).join('\0');
  const entries =
    reader.slotCache.get(key) ??
    combineCells(mainCells, reader).map(({ cell, entry }) => ({
      cellIndex: mainCells.findIndex((item) => item.cell === cell),
      entry,
    }));
  reader.slotCache.set(key, entries);
  if (entries.length === 0) {
    const cell = findOffCell(listByRole(slot, 'status', 'note', 'detail'), reader);
    return cell ? [{ cell, entry: { kind: 'off' } }] : [];
  }
  return entries.flatMap(({ cellIndex, entry }) => {
    const cell = mainCells[cellIndex]?.cell;
    return cell ? { cell, entry } : [];
  });
}
