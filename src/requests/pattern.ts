import { isWeekFrame } from './days/expressions';
import type { DayExpression, Mention } from './mentions';
import { getLabelType, type Label, type LabelType } from './plan/vocabulary';
import { foldText } from './words/foldText';

export type LabelledMention = Mention & {
  label: Label;
  /** The label of the first mention with the same meaning, as when a person is named twice. */
  firstLabel: Label;
};

const LABEL_TYPE_BY_MENTION_TYPE: Record<Mention['type'], LabelType> = {
  person: 'P',
  stranger: 'P',
  day: 'D',
  hours: 'H',
  preset: 'H',
  time: 'T',
  length: 'L',
  dayCount: 'N',
};

/** Tokens that tell the model what a label hides. `normalizeWords` keeps them out of the user's text. */
export const MARKERS = {
  inflected: '{~}',
  stranger: '{?}',
  preset: '{*}',
  severalDays: '{+}',
  period: '{#}',
  lineBreak: '{/}',
  promptEnd: '{=}',
} as const;

/** Every mention of a person or a day that is named more than once carries the same one of these. */
export const IDENTITY_MARKERS = Array.from({ length: 10 }, (_, index) => `{${index + 1}}`);

function describeMeaning(mention: Mention): string {
  if (mention.type === 'person') return `person ${mention.employeeIds.join()}`;
  if (mention.type === 'stranger') return `stranger ${mention.name.toLowerCase()}`;
  return JSON.stringify({ ...mention, start: 0, end: 0 });
}

/** One count runs through all types, so that a label also tells the model where in the text it is. */
export function labelMentions(mentions: readonly Mention[], firstNumber = 1): LabelledMention[] {
  const labelByMeaning = new Map<string, Label>();
  return mentions.map((mention, index) => {
    const label = `${LABEL_TYPE_BY_MENTION_TYPE[mention.type]}${firstNumber + index}`;
    const meaning = describeMeaning(mention);
    const firstLabel = labelByMeaning.get(meaning) ?? label;
    labelByMeaning.set(meaning, firstLabel);
    return { ...mention, label, firstLabel };
  });
}

/** A week or a month, which can frame the weekdays said with it. */
export function isPeriod(expression: DayExpression): boolean {
  return (
    expression.kind === 'period' ||
    isWeekFrame(expression) ||
    expression.kind === 'month' ||
    (expression.kind === 'nth' && expression.unit === 'week')
  );
}

export function isSingleDay(expression: DayExpression): boolean {
  switch (expression.kind) {
    case 'relative':
    case 'weekday':
    case 'date':
      return true;
    case 'within':
      return isSingleDay(expression.days);
    case 'following':
      return isSingleDay(expression.day);
    case 'offset':
      return isSingleDay(expression.base);
    case 'nth':
      return expression.unit !== 'week' && expression.unit !== 'weekend';
    default:
      return false;
  }
}

/** Applied in order to folded text. */
const REPLACEMENTS: [RegExp, string][] = [
  [/<[-=]+>|[⇄⇆⇔]/g, '↔'],
  [/[-=]*>|[⇒➡➔]/g, '→'],
  [/\.+/g, '.'],
  [/[-•·・]+/g, '-'],
  [/\d+(?:[.:]\d+)+|\d{2,}/g, '0'],
  // An allowlist, so that no text can spell a label, a marker, a piece of a plan or a control token.
  [/[^\p{L}\p{M}\d\n',.?!;:()/&+=*→↔✅❌-]/gu, ' '],
  [/[,.?!;:()/&+=*→↔✅❌-]/g, ' $& '],
  // An elided word is a word of its own ("l' ouverture"), but an English contraction is not.
  [/'(?!(?:s|t|re|ll|ve|d|m)\b)/g, "' "],
];

function normalizeWords(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [expression, replacement]) => result.replace(expression, replacement),
    foldText(text).folded,
  );
}

/** A stranger or a preset may be an ordinary word ("an hour early"), so the model sees the word too. */
function describeMention(mention: Mention, text: string): string {
  switch (mention.type) {
    case 'person':
      return mention.isInflected ? MARKERS.inflected : '';
    case 'stranger':
    case 'preset':
      return `${MARKERS[mention.type]} ${normalizeWords(text.slice(mention.start, mention.end))}`;
    case 'day':
      if (isPeriod(mention.expression)) return MARKERS.period;
      return isSingleDay(mention.expression) ? '' : MARKERS.severalDays;
    default:
      return '';
  }
}

/** The first label of each meaning of this type that is mentioned again. */
function listRepeatedLabels(mentions: readonly LabelledMention[], type: LabelType): Label[] {
  const repeats = mentions.filter(
    ({ label, firstLabel }) => getLabelType(label) === type && label !== firstLabel,
  );
  return [...new Set(repeats.map((mention) => mention.firstLabel))];
}

/** The text as the model sees it: `{P1} is off {D2}`. */
export function buildPattern(text: string, mentions: readonly LabelledMention[]): string {
  const identities = [...listRepeatedLabels(mentions, 'P'), ...listRepeatedLabels(mentions, 'D')];
  const parts: string[] = [];
  let offset = 0;
  for (const mention of mentions) {
    parts.push(normalizeWords(text.slice(offset, mention.start)));
    parts.push(`{${mention.label}}`, describeMention(mention, text));
    parts.push(IDENTITY_MARKERS[identities.indexOf(mention.firstLabel)] ?? '');
    offset = mention.end;
  }
  parts.push(normalizeWords(text.slice(offset)));
  return parts
    .join(' ')
    .trim()
    .replace(/\s+/g, (space) => (space.includes('\n') ? ` ${MARKERS.lineBreak} ` : ' '));
}

/** Each word gets its own space on both sides, by which the tokenizer's glossary matches whole words. */
export function buildPrompt(pattern: string): string {
  return ` ${pattern.replaceAll(' ', '  ')} ${MARKERS.promptEnd}`;
}
