import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useMemo } from 'react';

import { listCalendarEvents, writeCalendarFile } from '../../formats/exports/calendar';
import { describeNotes, joinParts } from '../../formats/exports/describeRota';
import { describeDatedHours } from '../../i18n/describe';
import { useFormatter } from '../../i18n/FormatterContext';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { useDevice } from '../../ui/DeviceContext';
import { CappedSection } from '../shared/CappedSection';
import { EmployeeDot } from '../shared/EmployeeDot';
import { Screen } from '../shared/Screen';
import { ExportOptions, WeekCountRow } from './ExportOptions';
import { RotaPreview } from './RotaPreview';
import { useExportForm } from './useExportForm';
import { useShareAction } from './useShareAction';

export function CalendarExport(): ReactNode {
  const formatter = useFormatter();
  const { t } = formatter;
  const { getNow } = useDevice();
  const form = useExportForm();
  const { rota } = form;
  const events = useMemo(() => (rota ? listCalendarEvents(rota, formatter) : []), [rota, formatter]);
  const isEmpty = events.length === 0;
  const shareAction = useShareAction(isEmpty ? null : form.currentRota, (sharedRota, outbox) =>
    outbox.shareFile(writeCalendarFile(sharedRota, getNow(), formatter)),
  );

  return (
    <Screen footer={<Button label={t('share.submit')} icon={Share} {...shareAction} />}>
      <ExportOptions form={form}>
        <WeekCountRow form={form} />
      </ExportOptions>
      <RotaPreview form={form} isEmpty={isEmpty}>
        <CappedSection
          title={joinParts([t('share.preview'), t('shift.count', { count: events.length })])}
          items={events}
          getRowProps={({ title, work }) => ({
            title,
            subtitle: joinParts([describeDatedHours(work, formatter), describeNotes(work)]),
            leading: <EmployeeDot employeeId={work.employeeId} />,
          })}
        />
        <Callout tone="info" message={t('share.calendarHint')} />
      </RotaPreview>
    </Screen>
  );
}
