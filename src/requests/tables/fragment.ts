import type { Span } from '../mentions';
import { foldText } from '../words/foldText';

/** A piece of text, and the span that it stands for in the text as it was entered. */
export interface Fragment extends Span {
  text: string;
}

/** Rewrites the cells of one row of a table as a line. */
export type RowWriter = (cells: readonly Fragment[]) => Fragment[];

/** The pieces between the matches of `separator`, which must be global. */
export function splitFragment({ text, start }: Fragment, separator: RegExp): Fragment[] {
  const matches = [...text.matchAll(separator)];
  const pieceStarts = [0, ...matches.map((match) => match.index + match[0].length)];
  return pieceStarts.map((pieceStart, index) => {
    const pieceEnd = matches[index]?.index ?? text.length;
    return { text: text.slice(pieceStart, pieceEnd), start: start + pieceStart, end: start + pieceEnd };
  });
}

export function trimFragment({ text, start }: Fragment): Fragment {
  const trimmedStart = start + text.length - text.trimStart().length;
  return { text: text.trim(), start: trimmedStart, end: trimmedStart + text.trim().length };
}

/** The groups that are not empty, with `separator` between them. */
export function joinFragments(groups: readonly (readonly Fragment[])[], separator: string): Fragment[] {
  const joined: Fragment[] = [];
  for (const group of groups) {
    const [first] = group;
    if (first && joined.length > 0)
      joined.push({ text: separator, start: first.start, end: first.start + 1 });
    joined.push(...group);
  }
  return joined;
}

/** For each UTF-16 unit of `text`, an offset inside the span. A rewritten cell can be longer than its span. */
export function listSourceOffsets({ text, start, end }: Fragment): number[] {
  return Array.from({ length: text.length }, (_, index) => Math.min(start + index, end - 1));
}

export function keepWords(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, '');
}

export function hasWords(cell: Fragment | undefined): cell is Fragment {
  return cell !== undefined && keepWords(cell.text) !== '';
}

export function hasDigits(cell: Fragment | undefined): boolean {
  return /\p{Nd}/u.test(cell?.text ?? '');
}

/** The folded text of a cell, without emphasis, brackets or closing punctuation. */
export function foldCell({ text }: Fragment): string {
  return foldText(text).folded.replace(/^[*_( ]+|[*_).: ]+$/g, '');
}
