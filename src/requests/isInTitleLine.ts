import type { Span } from './mentions';

/** True for a span on a line that names none of `people` and has lines below it. */
export function isInTitleLine(text: string, { start, end }: Span, people: readonly Span[]): boolean {
  const [lineStart, lineEnd] = [text.lastIndexOf('\n', start), text.indexOf('\n', end)];
  return lineEnd >= 0 && !people.some((person) => person.start > lineStart && person.start < lineEnd);
}
