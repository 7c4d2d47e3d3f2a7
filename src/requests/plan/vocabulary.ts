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

/** The number of labels that the model has for people, days, hours, times, lengths and day counts. */
export const LABEL_COUNTS = { P: 32, D: 32, H: 32, T: 24, L: 12, N: 12 } as const;

export type Action = (typeof ACTIONS)[number];
export type LabelType = keyof typeof LABEL_COUNTS;

/** A type and a number, such as `P1`. It stands for a mention in a pattern and in a plan. */
export type Label = string;

/** The model's output: one array of words a step, such as `[["off","P1","D1"]]`. */
export type Plan = string[][];

export const LABEL_TYPES = Object.keys(LABEL_COUNTS) as LabelType[];

export function isLabel(word: string): boolean {
  return /^[PDHTLN]\d+$/.test(word);
}

export function getLabelType(label: Label): LabelType {
  return label.charAt(0) as LabelType;
}
