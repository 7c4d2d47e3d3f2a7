import { SheetRefusalError } from './sheetRefusal';

/** By the refusal that each gives. A year's payroll export for 200 people is within all of them. */
export const SHEET_LIMITS = {
  /** Megabytes of the file. */
  tooLarge: 10,
  /** Megabytes of a workbook's XML. */
  unpacksTooLarge: 40,
  tooManyRows: 60_000,
  /** Rows times columns, counting those that have a value. */
  tooManyCells: 1_000_000,
  /** Distinct texts that are parsed as dates or hours. */
  tooManyTexts: 10_000,
  tooManyShifts: 120_000,
  tooManyPeople: 2000,
  /** Entries of one person on one date. */
  tooManyInDay: 48,
};

/** Of one sheet: the cells that head a day, or the header rows of lists. */
export const MAX_HEADER_COUNT = 3000;
export const MAX_DAY_SPAN = 732;

export function enforceLimit(
  type: keyof typeof SHEET_LIMITS,
  amount: number,
  limit = SHEET_LIMITS[type],
): void {
  if (amount > limit) throw new SheetRefusalError({ type, limit });
}
