import AudioLines from 'lucide-react-native/icons/audio-lines';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createStylesHook, RADIUS, SPACING } from '../../ui/theme';
import type { Recording } from './useVoiceInput';

interface RecordingBarProps {
  recording: Recording;
  onStop: () => void;
  onCancel: () => void;
}

/** Replaces the request field while the microphone is on. */
export function RecordingBar({
  recording: { transcript, languageName },
  onStop,
  onCancel,
}: RecordingBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useFormatter();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <View style={styles.row}>
      <View style={styles.pill}>
        <View style={styles.lines}>
          <ScrollView
            ref={scrollRef}
            onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
            style={styles.transcript}
          >
            <Text>{transcript || t('voice.listening')}</Text>
          </ScrollView>
          <View style={styles.status}>
            <Icon glyph={AudioLines} size={16} color="accent" />
            <Text variant="caption" color="accent" style={styles.statusText}>
              {t('voice.onDevice', { language: languageName })}
            </Text>
          </View>
        </View>
        <IconButton icon={X} label={t('common.cancel')} color="secondaryText" onPress={onCancel} />
      </View>
      <IconButton icon={Check} label={t('voice.stop')} color="onAccent" fill="accent" onPress={onStop} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.accentFill,
  },
  lines: { flex: 1, gap: SPACING.xs, paddingStart: SPACING.lg, paddingVertical: SPACING.md },
  transcript: { maxHeight: 96 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  statusText: { flex: 1 },
}));
