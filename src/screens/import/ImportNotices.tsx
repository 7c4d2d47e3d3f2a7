import type { ReactNode } from 'react';

import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/FormatterContext';
import { getFirstDateOfWeek } from '../../schedule/dates';
import { isVisibleChange } from '../../schedule/import/diffShifts';
import type { ImportComparison } from '../../schedule/import/importSchedule';
import type { IncomingSchedule } from '../../schedule/import/incomingSchedule';
import { useAppSelector } from '../../store/hooks';
import { Callout } from '../../ui/Callout';
import type { ImportSummary } from './importSummary';

interface ImportNoticesProps {
  schedule: IncomingSchedule;
  comparison: ImportComparison;
  summary: ImportSummary;
}

/** Null unless the file is older than what is saved, and would change it. */
export function describeNewerData(
  { origin }: IncomingSchedule,
  { newerData, replace, merge }: ImportComparison,
  { t, formatTimestamp }: Formatter,
): string | null {
  const { lastExportedAt, lastEditedAt } = newerData;
  if (!origin || !(lastExportedAt ?? lastEditedAt)) return null;
  if (![replace, merge].some(({ differences }) => differences.some(isVisibleChange))) return null;
  const fileTime = formatTimestamp(origin.exportedAt);
  return [
    lastExportedAt &&
      t('importing.olderThanImport', { fileTime, newerTime: formatTimestamp(lastExportedAt) }),
    lastEditedAt && t('importing.olderThanEdits', { fileTime, newerTime: formatTimestamp(lastEditedAt) }),
  ]
    .filter(Boolean)
    .join('\n');
}

export function ImportNotices({ schedule, comparison, summary }: ImportNoticesProps): ReactNode {
  const formatter = useFormatter();
  const { t, formatDate, formatDateRange, formatList } = formatter;
  const { from, to } = schedule.range;
  const lastPageStart = useAppSelector((state) => getFirstDateOfWeek(to, state.settings.weekStart));
  const newerDataText = describeNewerData(schedule, comparison, formatter);
  const { ambiguousNames } = comparison.people;
  const isUpToDate = schedule.shifts.length > 0 && !comparison.merge.differences.some(isVisibleChange);
  const replacedCount = summary.onlyWithReplace.length;

  return (
    <>
      {newerDataText !== null && (
        <Callout tone="warning" title={t('importing.olderTitle')} message={newerDataText} />
      )}
      {ambiguousNames.length > 0 && (
        <Callout
          tone="warning"
          message={t('importing.ambiguousNames', { names: formatList(ambiguousNames) })}
        />
      )}
      {isUpToDate && <Callout tone="info" message={t('importing.upToDate')} />}
      {replacedCount > 0 && (
        <Callout tone="info" message={t('importing.modesDiffer', { count: replacedCount })} />
      )}
      {schedule.origin && lastPageStart > from && (
        <Callout
          tone="info"
          message={t('importing.otherPage', {
            dates: lastPageStart === to ? formatDate(to) : formatDateRange({ from: lastPageStart, to }),
          })}
        />
      )}
    </>
  );
}
