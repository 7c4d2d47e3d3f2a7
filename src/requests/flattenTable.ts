import { findMentions } from './find/findMentions';
import type { RequestContext } from './mentions';
import { isSingleDay } from './pattern';

const MIN_COLUMN_COUNT = 3;

/** A piece of text and its offset in the text as it was entered. */
interface Fragment {
  text: string;
  offset: number;
}

export interface FlattenedText {
  text: string;
  /** For each UTF-16 unit of `text`, its offset in the text as it was entered. */
  sourceOffsets: number[];
}

function keepWords(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, '');
}

/** `separator` must match one character. */
function splitFragment({ text, offset }: Fragment, separator: RegExp): Fragment[] {
  let nextOffset = offset;
  return text.split(separator).map((piece) => {
    const fragment = { text: piece, offset: nextOffset };
    nextOffset += piece.length + 1;
    return fragment;
  });
}

function splitCells(line: Fragment): Fragment[] {
  const cells = splitFragment(line, /[\t|;]/);
  return /^\s*\|.*\|\s*$/.test(line.text) ? cells.slice(1, -1) : cells;
}

/** True when each cell after the first is just a day, or each is just a person, and the first is neither. */
function isHeader(cells: readonly Fragment[], context: RequestContext): boolean {
  if (cells.length < MIN_COLUMN_COUNT) return false;
  const line = cells.map((cell) => cell.text).join(', ');
  const headings = findMentions(line, context).mentions.filter(
    (mention) => mention.type === 'person' || (mention.type === 'day' && isSingleDay(mention.expression)),
  );
  return (
    headings.length === cells.length - 1 &&
    headings.every(
      ({ type, start, end }, index) =>
        type === headings[0]?.type &&
        keepWords(line.slice(start, end)) === keepWords(cells[index + 1]?.text ?? ''),
    )
  );
}

function flattenRow(
  [rowHeading, ...cells]: readonly Fragment[],
  [, ...columnHeadings]: readonly Fragment[],
): Fragment[] {
  if (!rowHeading) return [];
  const entries = cells.flatMap((cell, index) => {
    const heading = columnHeadings[index];
    return heading && keepWords(cell.text) !== '' ? [{ heading, cell }] : [];
  });
  const fragments = entries.flatMap(({ heading, cell }, index) => [
    { text: index === 0 ? ': ' : ', ', offset: cell.offset },
    heading,
    { text: ': ', offset: cell.offset },
    cell,
  ]);
  return entries.length > 0 ? [rowHeading, ...fragments] : [];
}

/**
 * Rewrites a pasted grid as lines such as "Ana: Mon: 9-5, Tue: off", since a cell's day is given only by its
 * column. Any other text stays as it is.
 */
export function flattenTable(text: string, context: RequestContext): FlattenedText {
  const lines = splitFragment({ text, offset: 0 }, /\n/);
  const rows = lines.map(splitCells);
  let header: Fragment[] = [];
  const fragments = lines.flatMap((line, index) => {
    const cells = rows[index] ?? [];
    const lineBreak =
      index < lines.length - 1 ? [{ text: '\n', offset: line.offset + line.text.length }] : [];
    if (cells.length === rows[index + 1]?.length && isHeader(cells, context)) {
      header = cells;
      return [...cells.slice(0, 1), ...lineBreak];
    }
    return [...(cells.length === header.length ? flattenRow(cells, header) : [line]), ...lineBreak];
  });
  return {
    text: fragments.map((fragment) => fragment.text).join(''),
    sourceOffsets: fragments.flatMap((fragment) =>
      Array.from({ length: fragment.text.length }, (_, index) => fragment.offset + index),
    ),
  };
}
