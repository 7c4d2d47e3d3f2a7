import type { Formatter } from '../../i18n/formatter';
import type { DateRange } from '../../schedule/types';
import type { SHEET_LIMITS } from './limits';

export type SheetRefusal =
  | { type: 'wrongEncoding' | 'otherFormat' | 'damaged' | 'noRota' }
  | { type: 'brokenQuotes'; row: number }
  | { type: 'tooManyDays'; range: DateRange }
  | { type: keyof typeof SHEET_LIMITS; limit: number };

export interface RefusedSheet {
  status: 'refused';
  refusal: SheetRefusal;
}

export class SheetRefusalError extends Error {
  readonly refusal: SheetRefusal;

  constructor(refusal: SheetRefusal) {
    super(`Spreadsheet refused: ${JSON.stringify(refusal)}`);
    this.refusal = refusal;
  }
}

export function catchRefusal<Result>(read: () => Result): Result | RefusedSheet {
  try {
    return read();
  } catch (error) {
    if (error instanceof SheetRefusalError) return { status: 'refused', refusal: error.refusal };
    throw error;
  }
}

export function describeSheetRefusal(
  refusal: SheetRefusal,
  { t, formatDate, formatNumber }: Formatter,
): string {
  if ('limit' in refusal)
    return t(`spreadsheet.refusal.${refusal.type}`, { limit: formatNumber(refusal.limit) });
  if (refusal.type === 'brokenQuotes') return t('spreadsheet.refusal.brokenQuotes', { row: refusal.row });
  if (refusal.type !== 'tooManyDays') return t(`spreadsheet.refusal.${refusal.type}`);
  return t('spreadsheet.refusal.tooManyDays', {
    from: formatDate(refusal.range.from, 'dayMonthYear'),
    to: formatDate(refusal.range.to, 'dayMonthYear'),
  });
}
