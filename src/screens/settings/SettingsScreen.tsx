import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector } from '../../store/hooks';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { FilesSection } from '../backup/FilesSection';
import { selectModelStatus } from '../models/modelStatus';
import { OwnEmployeeSection } from '../myShifts/OwnEmployeeSection';
import type { ScreenProps } from '../routes';
import { Screen } from '../shared/Screen';
import { AiLanguageRow, LanguageRow, TimeFormatRow, WeekStartRow } from './PreferenceRows';
import { PrivacySection } from './PrivacySection';
import { WarningsSection } from './WarningsSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useFormatter();
  const modelStatus = useAppSelector(selectModelStatus);
  return (
    <Screen>
      <Section>
        <LanguageRow />
        <WeekStartRow />
        <TimeFormatRow />
      </Section>
      <Section title={t('settings.aiSection')}>
        <ListRow
          icon={Sparkles}
          title={t('models.title')}
          value={t(`models.state.${modelStatus}`)}
          hasChevron
          onPress={() => navigation.navigate('Models')}
        />
        <AiLanguageRow />
      </Section>
      <WarningsSection />
      <OwnEmployeeSection />
      <FilesSection />
      <PrivacySection />
    </Screen>
  );
}
