import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import type { InputMode } from '../../schedule/aiCommand';
import type { IsoDate } from '../../schedule/types';
import { selectWeekDates } from '../../store/calendarSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAiAvailability, selectDownloadProgress } from '../../store/model/modelSelectors';
import { preloadModel } from '../../store/requests/readThunks';
import { ProgressBar } from '../../ui/ProgressBar';
import { useSheets } from '../../ui/sheet/sheetContexts';
import { MAX_CONTENT_WIDTH, SPACING } from '../../ui/theme';
import { CommandSheet } from '../command/CommandSheet';
import { useAppNavigation } from '../routes';
import { useShowWeek } from '../shared/useShowWeek';
import { BarBanner } from './BarBanner';
import { LengthError } from './LengthError';
import { RecordingBar } from './RecordingBar';
import { RequestField } from './RequestField';
import { canSubmitText } from './requestText';
import { SuggestionRow } from './SuggestionRow';
import { useFocusWithin, useIsKeyboardVisible } from './useKeyboardState';
import { useTypingPreview } from './useTypingPreview';
import { useVoiceInput } from './useVoiceInput';

interface RequestBarProps {
  /** Shows above the field, except while the keyboard or a recording needs the room. */
  toolbar: ReactNode;
  /** Hides the bar and its ghost blocks, and keeps its text. */
  isHidden: boolean;
}

function ModelBanner({ availability }: { availability: 'noModel' | 'downloading' | 'crashed' }): ReactNode {
  const { t, formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const progress = useAppSelector(selectDownloadProgress);
  const text = t(`request.banner.${availability}`, { percent: formatNumber(Math.round(progress * 100)) });
  return (
    <>
      <BarBanner
        icon={availability === 'crashed' ? TriangleAlert : Download}
        text={text}
        onPress={() => navigation.navigate('Models')}
      />
      {availability === 'downloading' && <ProgressBar label={text} progress={progress} />}
    </>
  );
}

function OtherWeekBanner({ dates }: { dates: readonly IsoDate[] }): ReactNode {
  const { t, formatDate } = useFormatter();
  const showWeek = useShowWeek();
  const visibleDates = useAppSelector(selectWeekDates);
  const hiddenDate = dates.find((date) => !visibleDates.includes(date));
  if (hiddenDate === undefined) return null;
  return (
    <BarBanner
      icon={CalendarDays}
      text={t('request.otherWeek', { date: formatDate(hiddenDate) })}
      onPress={() => showWeek(hiddenDate)}
    />
  );
}

/** The bottom of the week screen, where a change is typed or spoken. */
export function RequestBar({ toolbar, isHidden }: RequestBarProps): ReactNode {
  const dispatch = useAppDispatch();
  const { openSheet } = useSheets();
  const availability = useAppSelector(selectAiAvailability);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { hasFocus, focusHandlers, clearFocus } = useFocusWithin();
  const [text, setText] = useState('');
  const isReady = availability === 'ready';

  const submitText = (submittedText: string, inputMode: InputMode): void => {
    // A transcript that is too long goes into the field, where it can be shortened.
    if (!canSubmitText(submittedText)) return setText(submittedText);
    setText('');
    clearFocus();
    openSheet(<CommandSheet initialInput={{ text: submittedText.trim(), inputMode }} onDismiss={setText} />);
  };

  const { recording, startRecording, stopRecording, cancelRecording } = useVoiceInput((transcript) =>
    submitText(transcript, 'voice'),
  );
  const previewDates = useTypingPreview(isReady && !isHidden ? (recording?.transcript ?? text) : '');

  if (isHidden && !recording) return null;
  if (availability === 'turnedOff' || availability === 'unsupported') return toolbar;
  return (
    <>
      {!recording && !(hasFocus && isKeyboardVisible) && toolbar}
      <View style={styles.bar}>
        {availability !== 'ready' && <ModelBanner availability={availability} />}
        <OtherWeekBanner dates={previewDates} />
        {isReady && hasFocus && text === '' && !recording && (
          <View {...focusHandlers}>
            <SuggestionRow onSelect={setText} />
          </View>
        )}
        <LengthError text={text} />
        {recording ? (
          <RecordingBar recording={recording} onStop={stopRecording} onCancel={cancelRecording} />
        ) : (
          <RequestField
            text={text}
            isEnabled={isReady}
            onChange={setText}
            onFocus={() => {
              focusHandlers.onFocus();
              void dispatch(preloadModel());
            }}
            onBlur={focusHandlers.onBlur}
            onSend={() => submitText(text, 'text')}
            onSpeak={startRecording}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
