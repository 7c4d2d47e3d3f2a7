import { type ReactNode, useReducer, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useFormatter } from '../../i18n/FormatterContext';
import type { RequestInput } from '../../store/requests/commandThunks';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Sheet, SheetScrollView } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { canSubmitText } from '../request/requestText';
import { ApplyFooter } from './ApplyFooter';
import { FailureMessage } from './FailureMessage';
import { ProposalList } from './ProposalList';
import { Transcript, TranscriptInput } from './Transcript';
import { useCommand } from './useCommand';

/** The title, a transcript of three lines, and the footer. */
const BASE_HEIGHT = 285;
const MIN_CONTENT_HEIGHT = 130;

interface CommandSheetProps {
  initialInput: RequestInput;
  /** Receives the text when the sheet is closed without Apply or Discard, so that it is not lost. */
  onDismiss: (text: string) => void;
}

/** The AI Command sheet. */
export function CommandSheet({ initialInput, onDismiss }: CommandSheetProps): ReactNode {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { close } = useCurrentSheet();
  const { input, state, isRevising, submitText, updateDraft, setReferenceDate, discardRequest } =
    useCommand(initialInput);
  /** Null until the user taps the transcript. */
  const [editedText, setEditedText] = useState<string | null>(null);
  // The sheet only grows, so that answering a question does not move the remaining buttons.
  const [contentHeight, raiseContentHeight] = useReducer(
    (current, height: number) => Math.max(current, height),
    MIN_CONTENT_HEIGHT,
  );

  const text = editedText ?? input.text;
  const isTextChanged = text.trim() !== input.text;

  const readAgain = (): void => {
    if (!canSubmitText(text)) return;
    setEditedText(null);
    submitText(text.trim());
  };

  const discardButton = (
    <Button
      variant="secondary"
      label={t('common.discard')}
      onPress={() => {
        discardRequest();
        close();
      }}
    />
  );
  const footer =
    state.status === 'failed' || isTextChanged ? (
      <ButtonRow>
        {discardButton}
        <Button label={t('command.readAgain')} disabled={!canSubmitText(text)} onPress={readAgain} />
      </ButtonRow>
    ) : (
      <ApplyFooter
        parsed={state.status === 'parsed' ? state : null}
        isRevising={isRevising}
        discardButton={discardButton}
        onRefused={() => updateDraft((draft) => draft)}
      />
    );

  return (
    <Sheet
      title={t('command.title')}
      height={BASE_HEIGHT + contentHeight}
      footer={footer}
      onDismiss={() => {
        discardRequest();
        onDismiss(text);
      }}
    >
      <View style={styles.transcript}>
        {editedText !== null || state.status === 'failed' ? (
          <TranscriptInput
            text={text}
            autoFocus={state.status !== 'failed'}
            onChange={setEditedText}
            onSubmit={readAgain}
          />
        ) : (
          <Transcript
            text={text}
            proposal={state.status === 'parsed' ? state.proposal : null}
            onPress={() => setEditedText(text)}
          />
        )}
      </View>
      {state.status === 'reading' && (
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text color="secondaryText">{t('command.reading')}</Text>
        </View>
      )}
      {state.status === 'failed' && (
        <SheetScrollView>
          <FailureMessage reason={state.reason} />
        </SheetScrollView>
      )}
      {state.status === 'parsed' && (
        <ProposalList
          parsed={state}
          updateDraft={updateDraft}
          setReferenceDate={setReferenceDate}
          onHeightChange={raiseContentHeight}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  transcript: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  progress: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
