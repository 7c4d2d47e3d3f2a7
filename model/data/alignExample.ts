import { findMentions } from '../../src/requests/find/findMentions';
import type { RequestContext } from '../../src/requests/mentions';
import { isPeriod, isSingleDay, labelMentions, type LabelledMention } from '../../src/requests/pattern';
import { isValidStep } from '../../src/requests/plan/step';
import { getLabelType, type Label, type Plan } from '../../src/requests/plan/vocabulary';
import type { Language } from '../../src/schedule/languages';
import { assignMarks, type Mark } from './assignMarks';
import { isSlot, type Example } from './examples';

/** An example as the app's finder reads it, with its plan in the finder's labels. */
export interface AlignedExample {
  text: string;
  mentions: LabelledMention[];
  /** Null when the finder misses a mention that the plan needs. */
  plan: Plan | null;
}

/** `team` has each member's names, the first of which is their full name. */
export function createExampleContext(
  language: Language,
  team: readonly string[][],
  presetNames: readonly string[],
): RequestContext {
  return {
    today: '2027-01-11',
    weekStart: 'mon',
    language,
    detectLanguage: true,
    region: null,
    team: team.map(([name = '', ...aliases], index) => ({
      id: String(index),
      name,
      aliases,
      archived: false,
    })),
    presets: presetNames.map((name) => ({ id: name, name, start: '09:00', end: '17:00', breakRange: null })),
  };
}

export function renderText({ parts }: Example): { text: string; marks: Mark[] } {
  let text = '';
  const marks: Mark[] = [];
  for (const part of parts) {
    const start = text.length;
    text += isSlot(part) ? part.text : part;
    if (isSlot(part)) marks.push({ ...part, start, end: text.length });
  }
  return { text, marks };
}

/** The plan words for one marked day that the finder reads as two: a run, or days and their week. */
function joinDays(found: readonly LabelledMention[]): string | null {
  const [first, second, third] = found;
  if (first?.type !== 'day' || second?.type !== 'day' || third) return null;
  if (isSingleDay(first.expression) && isSingleDay(second.expression))
    return `${first.label} until ${second.label}`;
  if (isPeriod(first.expression) === isPeriod(second.expression)) return null;
  return isPeriod(second.expression)
    ? `${first.label} within ${second.label}`
    : `${second.label} within ${first.label}`;
}

/** The plan words that stand for `label`, given the mentions that overlap its mark. */
function translateLabel(label: Label, overlapping: readonly LabelledMention[]): string | null {
  const listFound = (types: string): LabelledMention[] =>
    overlapping.filter((mention) => types.includes(getLabelType(mention.label)));
  const joinLabels = (found: LabelledMention[]): string | null =>
    found.map((mention) => mention.label).join(' ') || null;
  switch (getLabelType(label)) {
    case 'P':
      return (overlapping.find((mention) => mention.type === 'person') ?? listFound('P')[0])?.label ?? null;
    case 'D':
      return listFound('D').length > 1
        ? joinDays(listFound('D'))
        : (joinLabels(listFound('D')) ?? joinLabels(listFound('N')));
    case 'N':
      return joinLabels(listFound('N')) ?? joinLabels(listFound('D'));
    case 'H':
      return listFound('H')[0]?.label ?? (listFound('T').length === 2 ? joinLabels(listFound('T')) : null);
    case 'T':
      return (listFound('T')[0] ?? listFound('H')[0])?.label ?? null;
    case 'L':
      return listFound('L')[0]?.label ?? null;
  }
}

/** Mends a step in which the finder joined two marks, or read a day count as days or the reverse. */
function repairStep(step: string): string {
  return step
    .replace(/ for (D\d+)/g, ' $1')
    .replace(/(?<! for) (N\d+)/g, ' for $1')
    .replace(/\b([DH]\d+)(?: (?:within |until )*\1\b)+/g, '$1')
    .replace(
      /^swap P(\d+) P(\d+)/,
      (_, first, second) => `swap P${Math.min(first, second)} P${Math.max(first, second)}`,
    );
}

export function alignExample(example: Example, context: RequestContext): AlignedExample {
  const { text, marks } = renderText(example);
  const mentions = labelMentions(findMentions(text, context).mentions);
  const translateMark = (mark: Mark): string | null =>
    translateLabel(
      mark.label,
      mentions.filter(({ start, end }) => start < mark.end && mark.start < end),
    );
  const foundMarks = marks.filter((mark) => translateMark(mark) !== null);

  const steps = assignMarks(example.plan, foundMarks, text).map((step) =>
    step.map((word) => (typeof word === 'object' ? translateMark(word) : word)),
  );
  const plan = steps.map((words) => repairStep(words.join(' ')).split(' '));
  return { text, mentions, plan: steps.flat().every(Boolean) && plan.every(isValidStep) ? plan : null };
}
