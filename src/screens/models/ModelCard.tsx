import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import type { ModelRelease } from '../../ports/model';
import { useAppSelector } from '../../store/hooks';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { type ColorToken, createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import { DownloadOffer, DownloadProgress, InstalledActions } from './ModelActions';
import { type ModelStatus, selectModelStatus } from './modelStatus';
import { useFormatBytes } from './useFormatBytes';

const STATUS_COLORS: Partial<Record<ModelStatus, ColorToken>> = {
  ready: 'accent',
  failed: 'danger',
  crashed: 'warning',
};

export function ModelCard({ release }: { release: ModelRelease }): ReactNode {
  const styles = useStyles();
  const { t } = useFormatter();
  const formatBytes = useFormatBytes();
  const installState = useAppSelector((state) => state.model.install.state);
  const status = useAppSelector(selectModelStatus);
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View style={styles.iconTile}>
          <Icon glyph={Sparkles} size={26} color="accent" />
        </View>
        <View style={styles.headerLines}>
          <View style={styles.titleLine}>
            <Text role="heading" variant="title">
              {release.displayName}
            </Text>
            <Text color="secondaryText">{formatBytes(release.sizeBytes)}</Text>
          </View>
          <Text aria-live="polite" variant="label" color={STATUS_COLORS[status] ?? 'secondaryText'}>
            {t(`models.state.${status}`)}
          </Text>
        </View>
      </View>
      <Text color="secondaryText">{t('models.description')}</Text>
      {(installState === 'absent' || installState === 'failed') && <DownloadOffer release={release} />}
      {installState === 'downloading' && <DownloadProgress release={release} />}
      {installState === 'ready' && <InstalledActions hasCrashed={status === 'crashed'} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconTile: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.accentFill },
  headerLines: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
