import type { DayExpression, Mention } from './mentions';
import { getLabelType, LABEL_COUNTS, type Label, type LabelType } from './plan/vocabulary';
import { foldText } from './words/foldText';

/** Mentions of the same person share a label. */
export type LabelledMention = Mention & { label: Label };

export const LABEL_TYPE_BY_MENTION_TYPE: Record<Mention['type'], LabelType> = {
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

function getIdentity(mention: Mention): string {
  if (mention.type === 'person') return `person ${mention.employeeIds.join()}`;
  if (mention.type === 'stranger') return `stranger ${mention.name.toLowerCase()}`;
  return `offset ${mention.start}`;
}

/** Numbers each type from 1 in order of appearance. */
export function labelMentions(mentions: readonly Mention[]): LabelledMention[] {
  const labelByIdentity = new Map<string, Label>();
  const counts = { P: 0, D: 0, H: 0, T: 0, L: 0, N: 0 };
  return mentions.map((mention) => {
    const type = LABEL_TYPE_BY_MENTION_TYPE[mention.type];
    const identity = getIdentity(mention);
    const label = labelByIdentity.get(identity) ?? `${type}${++counts[type]}`;
    labelByIdentity.set(identity, label);
    return { ...mention, label };
  });
}

export function isInVocabulary(label: Label): boolean {
  return Number(label.slice(1)) <= LABEL_COUNTS[getLabelType(label)];
}

/** A week or a month, which can frame the weekdays said with it. */
export function isPeriod(expression: DayExpression): boolean {
  return (
    expression.kind === 'period' ||
    expression.kind === 'weekOf' ||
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
  [/\s*\n\s*/g, ` ${MARKERS.lineBreak} `],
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

/** The text as the model sees it: `{P1} is off {D1}`. */
export function buildPattern(text: string, mentions: readonly LabelledMention[]): string {
  const parts: string[] = [];
  let offset = 0;
  for (const mention of mentions) {
    parts.push(normalizeWords(text.slice(offset, mention.start)));
    parts.push(`{${mention.label}}`, describeMention(mention, text));
    offset = mention.end;
  }
  parts.push(normalizeWords(text.slice(offset)));
  return parts.join(' ').replace(/ +/g, ' ').trim();
}
