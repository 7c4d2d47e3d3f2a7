import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { formatAddress } from '../../../formats/spreadsheet/grid/grid';
import type { SheetReading } from '../../../formats/spreadsheet/resolveScan';
import { describeSheetNotice } from '../../../formats/spreadsheet/sheetNotice';
import { useFormatter } from '../../../i18n/FormatterContext';
import { Callout } from '../../../ui/Callout';
import { truncateText } from '../../../schedule/limits';
import { Icon } from '../../../ui/Icon';
import { CappedSection } from '../../shared/CappedSection';

const MAX_QUOTED_LENGTH = 60;

/** What the reader left out of a spreadsheet, and what it decided by itself. */
export function ReadingNotes({
  reading: { notices, unreadCells, assumedHours },
}: {
  reading: SheetReading;
}): ReactNode {
  const formatter = useFormatter();
  const { t, formatList, formatTimeRange } = formatter;
  return (
    <>
      {notices.map((notice) => (
        <Callout
          key={notice.type}
          tone={notice.type === 'wrongWeekday' ? 'warning' : 'info'}
          message={describeSheetNotice(notice, formatter)}
        />
      ))}
      <CappedSection
        title={t('spreadsheet.unreadCells', { count: unreadCells.length })}
        items={unreadCells}
        getRowProps={({ cell, reason }) => ({
          leading: <Icon glyph={TriangleAlert} size={18} color="warning" />,
          title: truncateText(cell.text, MAX_QUOTED_LENGTH),
          subtitle: t(`spreadsheet.unreadReason.${reason}`),
          value: formatAddress(cell),
        })}
      />
      <CappedSection
        title={t('spreadsheet.assumedHours')}
        items={assumedHours}
        getRowProps={({ text, cell, ranges }) => ({
          title: truncateText(text, MAX_QUOTED_LENGTH),
          subtitle: formatList(ranges.map(formatTimeRange)),
          value: formatAddress(cell),
        })}
      />
    </>
  );
}
