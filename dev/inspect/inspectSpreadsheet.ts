import { formatAddress } from '../../src/formats/spreadsheet/grid/grid';
import { resolveScan, type SheetReading } from '../../src/formats/spreadsheet/resolveScan';
import { scanSpreadsheet } from '../../src/formats/spreadsheet/scanSpreadsheet';
import { describeSheetNotice } from '../../src/formats/spreadsheet/sheetNotice';
import { describeSheetRefusal } from '../../src/formats/spreadsheet/sheetRefusal';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatter, type Formatter } from '../../src/i18n/formatter';
import type { IncomingSchedule } from '../../src/schedule/import/incomingSchedule';
import type { InspectContext } from './context';

function listWarnings(
  { unreadCells, unknownCodes, assumedHours, notices }: SheetReading,
  formatter: Formatter,
): string[] {
  const { t, formatList, formatTimeRange } = formatter;
  return [
    ...unreadCells.map(
      ({ cell, reason }) =>
        `Unread cell ${formatAddress(cell)} ${JSON.stringify(cell.text)}: ${t(`spreadsheet.unreadReason.${reason}`)}`,
    ),
    ...unknownCodes.map(
      ({ code, firstCell, cellCount }) =>
        `Unknown code ${JSON.stringify(code)}. ${t('spreadsheet.codeUse', { count: cellCount, address: formatAddress(firstCell) })}`,
    ),
    ...assumedHours.map(
      ({ text, ranges }) => `Read ${JSON.stringify(text)} as ${formatList(ranges.map(formatTimeRange))}`,
    ),
    ...notices.map((notice) => describeSheetNotice(notice, formatter)),
  ];
}

/** `warnings` are what the preview lists or asks. It throws on a refusal, and when the dates cannot be known. */
export function inspectSpreadsheet(
  bytes: Uint8Array,
  { lang, ...context }: InspectContext,
): { schedule: IncomingSchedule; warnings: string[] } {
  const { t } = createI18n('en');
  const formatter = createFormatter(t, { language: 'en', region: 'GB', currency: null, clock24: true });
  const result = resolveScan(scanSpreadsheet(bytes, { ...context, language: lang }));
  if (result.status === 'refused')
    throw new Error(`${t('spreadsheet.refusalTitle')}\n${describeSheetRefusal(result.refusal, formatter)}`);
  if (result.status === 'undated') {
    const { kind, cell } = result.question;
    throw new Error(
      `The sheet gives no ${kind} for the days that start at ${formatAddress(cell)}. Add it in a title above them.`,
    );
  }
  return { schedule: result.schedule, warnings: listWarnings(result, formatter) };
}
