import type { Formatter } from '../../i18n/formatter';
import type { IsoDate } from '../../schedule/types';
import { type Cell, formatAddress } from './grid/grid';
import type { DateOrder } from './types';

/** A decision about the whole file that the user should know of. */
export type SheetNotice =
  | { type: 'inferredYear'; years: number[] }
  | { type: DateOrder }
  | { type: 'wrongWeekday'; cell: Cell; date: IsoDate }
  | { type: 'skippedSheets'; names: string[] };

export function describeSheetNotice(notice: SheetNotice, { t, formatDate, formatList }: Formatter): string {
  switch (notice.type) {
    case 'inferredYear':
      return t('spreadsheet.inferredYear', { year: notice.years.join('–') });
    case 'dayFirst':
    case 'monthFirst':
      return t(`spreadsheet.${notice.type}`);
    case 'wrongWeekday':
      return t('spreadsheet.wrongWeekday', {
        address: formatAddress(notice.cell),
        date: formatDate(notice.date, 'full'),
      });
    case 'skippedSheets':
      return t('spreadsheet.skippedSheets', { names: formatList(notice.names) });
  }
}
