import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useFormatter } from '../../i18n/FormatterContext';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { downloadModel } from '../../store/model/installThunks';
import { selectOfferedRelease } from '../../store/model/modelSelectors';
import { updateSettings } from '../../store/settingsThunks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { useDevice } from '../../ui/DeviceContext';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useFormatBytes } from '../models/useFormatBytes';
import { LanguageRow, WeekStartRow } from '../settings/PreferenceRows';
import { useRunThunk } from '../shared/useRunThunk';
import { RequestIllustration } from './RequestIllustration';

export function OnboardingScreen(): ReactNode {
  const { t } = useFormatter();
  const formatBytes = useFormatBytes();
  const { showNotice } = useDevice();
  const store = useAppStore();
  const runThunk = useRunThunk();
  const release = useAppSelector(selectOfferedRelease);

  const finishOnboarding = (): Promise<void | null> => runThunk(updateSettings({ onboarded: true }));

  // The download outlives this screen, so a failure shows as a notice over the calendar.
  const finishAndDownload = useSingleFlight(async () => {
    if ((await finishOnboarding()) === null) return;
    await store.dispatch(downloadModel());
    if (store.getState().model.install.state === 'failed') {
      showNotice({ kind: 'error', text: t('onboarding.downloadFailed') });
    }
  });

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.column}>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.introduction}>
            <Text role="heading" variant="largeTitle">
              {t('onboarding.title')}
            </Text>
            <Text color="secondaryText">{t('onboarding.message')}</Text>
          </View>
          <RequestIllustration />
          <Section>
            <LanguageRow />
            <WeekStartRow />
            {release && (
              <ListRow
                icon={Sparkles}
                title={t('onboarding.modelTitle')}
                value={formatBytes(release.sizeBytes)}
                subtitle={t('onboarding.modelMessage')}
              />
            )}
          </Section>
        </ScrollView>
        <View style={styles.footer}>
          {release ? (
            <ButtonRow>
              <Button variant="secondary" label={t('onboarding.later')} onPress={finishOnboarding} />
              <Button label={t('onboarding.downloadNow')} onPress={finishAndDownload} />
            </ButtonRow>
          ) : (
            <Button label={t('onboarding.start')} onPress={finishOnboarding} />
          )}
        </View>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // A tablet shows the content at the size of a large phone.
  column: { flex: 1, width: '100%', maxWidth: 480, maxHeight: 860 },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, padding: SPACING.lg },
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
