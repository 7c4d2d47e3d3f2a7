export const ACTIONS = [
  'shift',
  'break',
  'off',
  'delete',
  'swap',
  'cover',
  'start',
  'end',
  'slide',
  'move',
  'confirm',
] as const;

export const KEYWORDS = [
  'all',
  'like',
  'until',
  'before',
  'for',
  'except',
  'within',
  'earlier',
  'later',
  'also',
  'maybe',
] as const;

/** People, days, hours, times, lengths and day counts. */
export const LABEL_TYPES = ['P', 'D', 'H', 'T', 'L', 'N'] as const;

/** The highest number for which the model has labels. */
export const MAX_MENTION_COUNT = 96;

export type Action = (typeof ACTIONS)[number];
export type LabelType = (typeof LABEL_TYPES)[number];

/** A mention's type and its number among all mentions of the text, such as `P1` or `D2`. */
export type Label = string;

/** The model's output: one array of words a step, such as `[["off","P1","D2"]]`. */
export type Plan = string[][];

export function isLabel(word: string): boolean {
  return /^[PDHTLN]\d+$/.test(word);
}

export function getLabelType(label: Label): LabelType {
  return label.charAt(0) as LabelType;
}
