import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import History from 'lucide-react-native/icons/history';
import Image from 'lucide-react-native/icons/image';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { writeRosterFile } from '../../formats/roster/writeRoster';
import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector } from '../../store/hooks';
import { selectEmployees } from '../../store/teamSelectors';
import { Callout } from '../../ui/Callout';
import { useDevice } from '../../ui/DeviceContext';
import type { IconGlyph } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import type { ScreenProps } from '../routes';
import { Screen } from '../shared/Screen';
import { EXPORT_FORMATS, type ExportFormat } from './exportFormats';
import { NotesRow } from './ExportOptions';
import { TeamNameRow } from './TeamNameRow';
import { type ExportForm, useExportForm } from './useExportForm';
import { useShareAction } from './useShareAction';
import { WeekSummary } from './WeekSummary';

const FORMAT_ICONS: Record<ExportFormat, IconGlyph> = {
  picture: Image,
  pdf: Printer,
  message: MessageSquareText,
  changes: History,
  calendar: CalendarPlus,
  payroll: FileSpreadsheet,
};

function RosterFileSection({ form }: { form: ExportForm }): ReactNode {
  const { t } = useFormatter();
  const { getNow } = useDevice();
  const employees = useAppSelector(selectEmployees);
  const teamId = useAppSelector((state) => state.settings.teamId);
  // An empty week can be shared: it tells receivers that their shifts were removed.
  const { onPress, disabled, isBusy } = useShareAction(form.currentRota, (rota, outbox) =>
    outbox.shareFile(
      writeRosterFile({
        firstDate: rota.range.from,
        employees,
        shifts: rota.shifts,
        includesNotes: rota.includesNotes,
        exportedAt: getNow().toISOString(),
        teamId,
        senderLabel: rota.teamName,
      }),
    ),
  );
  return (
    <Section title={t('share.forAppUsers')} footer={t('share.fileHint')}>
      <ListRow
        icon={Share}
        color="accent"
        title={t('share.shareFile')}
        disabled={disabled || isBusy}
        onPress={onPress}
      />
      <TeamNameRow />
      <NotesRow form={form} />
    </Section>
  );
}

export function ShareScreen({ navigation }: ScreenProps<'Share'>): ReactNode {
  const { t } = useFormatter();
  const form = useExportForm();
  return (
    <Screen>
      {form.hasFailed && <Callout tone="error" message={t('common.loadFailed')} />}
      <WeekSummary range={form.selection.range} rota={form.rota} />
      <Section title={t('share.forAnyone')}>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`share.format.${format}`)}
            subtitle={t(`share.formatHint.${format}`)}
            hasChevron
            onPress={() => navigation.navigate('Export', { format })}
          />
        ))}
      </Section>
      <RosterFileSection form={form} />
    </Screen>
  );
}
