import type { Mention, Span } from './mentions';
import { isPeriod } from './pattern';

/** The model loses count in longer lists. */
const MAX_MENTIONS_IN_ONE_PASS = 28;
const MAX_MENTIONS_PER_SECTION = 16;
/** Text with more letters a mention than this is prose, whose lines may refer to each other. */
const MAX_LETTERS_PER_MENTION = 4;

interface Line extends Span {
  mentions: Mention[];
  /** The people and days of the line, in order. Empty for a title, such as "Next week" or "Night shift". */
  fields: ('person' | 'day')[];
}

function listFields(mention: Mention): Line['fields'] {
  if (mention.type === 'day') return ['day'];
  return mention.type === 'person' || mention.type === 'stranger' ? ['person'] : [];
}

function splitLines(text: string, allMentions: readonly Mention[]): Line[] {
  return [...text.matchAll(/[^\n]+\n*/g)].map(({ 0: line, index: start }) => {
    const end = start + line.length;
    const mentions = allMentions.filter((mention) => mention.start >= start && mention.start < end);
    const namesPeriod = mentions.some((mention) => mention.type === 'day' && isPeriod(mention.expression));
    const isTitle = namesPeriod && !mentions.some((mention) => mention.type === 'person');
    return { start, end, mentions, fields: isTitle ? [] : mentions.flatMap(listFields) };
  });
}

function isLongList(text: string, mentions: readonly Mention[]): boolean {
  const countLetters = (part: string): number => part.match(/\p{L}/gu)?.length ?? 0;
  const mentionLetterCount = countLetters(mentions.map(({ start, end }) => text.slice(start, end)).join(''));
  return (
    mentions.length > MAX_MENTIONS_IN_ONE_PASS &&
    countLetters(text) - mentionLetterCount <= MAX_LETTERS_PER_MENTION * mentions.length
  );
}

/** Runs of lines that each start as the first entry does. The first run holds the titles before it. */
function groupLines(lines: readonly Line[]): Line[][] {
  const [leadingField] = lines.flatMap((line) => line.fields);
  const groups: Line[][] = [[]];
  for (const line of lines) {
    if (leadingField && line.fields[0] === leadingField) groups.push([]);
    groups.at(-1)?.push(line);
  }
  return groups;
}

function countMentions(lines: readonly Line[]): number {
  return lines.flatMap((line) => line.mentions).length;
}

/** The spans of each section that the model reads by itself. Titles are repeated in the sections after them. */
export function splitList(text: string, mentions: readonly Mention[]): Span[][] {
  if (!isLongList(text, mentions)) return [[{ start: 0, end: text.length }]];
  const sections: Line[][] = [];
  let section: Line[] = [];
  for (const group of groupLines(splitLines(text, mentions))) {
    const isSelfContained = new Set(group.flatMap((line) => line.fields)).size === 2;
    const titles = section.filter((line) => line.fields.length === 0);
    if (
      isSelfContained &&
      section.length > titles.length &&
      countMentions([...section, ...group]) > MAX_MENTIONS_PER_SECTION
    ) {
      sections.push(section);
      section = titles;
    }
    section = [...section, ...group];
  }
  return [...sections, section];
}
