/** What a header says of its column or row. In a header with several, such as "Shift start", the first wins. */
export const HEADER_ROLES = [
  'total',
  'break',
  'detail', // an id, a job, a department: nothing that is imported
  'note',
  'status',
  'start',
  'end',
  'date',
  'firstName',
  'surname',
  'name',
  'shift',
  'hours', // a length, or the times themselves
] as const;

export type HeaderRole = (typeof HEADER_ROLES)[number];

export const WORD_CATEGORIES = [
  ...HEADER_ROLES,
  'month',
  'vacancy',
  'legend',
  'metadata', // marks a date that is not the rota's: "printed"
  'weekEnding',
  'off', // a code belongs here only when it has one usual meaning in that language
] as const;

export type WordCategory = (typeof WORD_CATEGORIES)[number];

/**
 * The words that only spreadsheets use, separated by commas. Case, accents and punctuation are ignored.
 * `weekdayInitials` has one `|`-separated group for each weekday, from Sunday.
 */
export type SheetWordTable = Record<WordCategory | 'weekdayInitials', string>;
