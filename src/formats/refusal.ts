import type { TFunction } from 'i18next';

/** Why a roster or backup file cannot be used. A `path` is a JSON path such as `shifts[2].date`. */
export type RefusalCause =
  | { type: 'unreadable' | 'empty' | 'damaged' | 'wrongEncoding' | 'unknownFormat' }
  | { type: 'tooLarge'; limitMegabytes: number }
  | { type: 'unsupportedVersion'; value: string }
  | { type: 'missingKey' | 'missingTimes' | 'shiftTooLong'; path: string }
  | { type: 'tooManyEntries'; path: string; limit: number }
  | { type: 'tooManyEntriesInDay'; value: string; limit: number }
  | { type: 'invalidValue' | 'duplicateId' | 'unlistedId' | 'dateOutsideWeek'; path: string; value: string };

export interface Refusal {
  format: 'roster' | 'backup';
  cause: RefusalCause;
}

export class RefusalError extends Error {
  readonly refusalCause: RefusalCause;

  constructor(refusalCause: RefusalCause) {
    super(`File refused: ${JSON.stringify(refusalCause)}`);
    this.refusalCause = refusalCause;
  }
}

export function describeRefusal(
  { format, cause }: Refusal,
  t: TFunction,
): { title: string; message: string } {
  const { type, ...values } = cause;
  return {
    title: t(`refusal.title.${type === 'unreadable' ? type : format}`),
    message: t(`refusal.cause.${type}`, { path: '', value: '', limit: 0, limitMegabytes: 0, ...values }),
  };
}
