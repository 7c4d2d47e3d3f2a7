import type { CellReader } from '../cells/cellReader';
import { type Cell, listCells, transposeLines } from '../grid/grid';
import type { Entry, LocatedEntry } from '../types';
import type { Block } from './block';

const MAX_LABEL_LENGTH = 20;

function isEveningHeader({ text }: Cell, reader: CellReader): boolean {
  const label = reader.readDayLabel(text)?.remainder ?? text;
  return label !== '' && label.length <= MAX_LABEL_LENGTH && reader.isEveningWord(label);
}

/** The cells under a header such as "PM", "Evening" or "Mon pm", which may be the first line of the body. */
export function findEveningCells(
  { band, subheaders, body }: Block,
  namePosition: number,
  reader: CellReader,
): Set<Cell> {
  const unnamedLines = body
    .slice(0, 1)
    .filter((line) => !line[namePosition] || line[namePosition] === band.at(-1)?.[namePosition]);
  const positions = transposeLines([...band, ...subheaders, ...unnamedLines]).flatMap((headers, position) =>
    listCells(headers).some((cell) => isEveningHeader(cell, reader)) ? position : [],
  );
  // With a line for each part of the day, the label is next to the name, and the name is on the line before.
  const eveningLines = body.filter((line, index) => {
    const [name, label] = [line[namePosition], line[namePosition + 1]];
    const isOutsideDays = !band.some((header) => reader.readDayLabel(header[namePosition + 1]?.text ?? ''));
    const continuesPerson = !name || name === body[index - 1]?.[namePosition];
    return label && isOutsideDays && continuesPerson && isEveningHeader(label, reader);
  });
  return new Set(
    listCells([
      ...positions.flatMap((position) => body.map((line) => line[position])),
      ...eveningLines.flat(),
    ]),
  );
}

/** Under "PM", "6-11" starts at 18:00, as if the cell had the label. English words are read in every sheet. */
export function readAsEvening({ cell, entry }: LocatedEntry, reader: CellReader): Entry {
  if (!entry.hasOwnTimes || entry !== reader.readEntry(cell.text)) return entry;
  const eveningEntry = reader.readEntry(`Dinner (${cell.text})`);
  return eveningEntry.kind === 'work' ? { ...eveningEntry, assumedFrom: undefined } : entry;
}
