import { findMentions } from '../find/findMentions';
import type { Mention, RequestContext } from '../mentions';
import { isPeriod } from '../pattern';
import { type Fragment, keepWords } from './fragment';

export function hasMention(
  cell: Pick<Fragment, 'text'>,
  types: readonly Mention['type'][],
  context: RequestContext,
): boolean {
  return findMentions(cell.text, context).mentions.some(({ type }) => types.includes(type));
}

/** The type of the one mention that fills `cell`. A week or a month is a table's title, and counts as none. */
export function getCellType({ text }: Fragment, context: RequestContext): Mention['type'] | undefined {
  const [mention] = findMentions(text, context).mentions;
  if (!mention || (mention.type === 'day' && isPeriod(mention.expression))) return undefined;
  return keepWords(text.slice(mention.start, mention.end)) === keepWords(text) ? mention.type : undefined;
}
