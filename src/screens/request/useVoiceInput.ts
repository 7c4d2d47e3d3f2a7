import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { LANGUAGE_NAMES } from '../../i18n/languageInfo';
import { Dictation, listSpeechHints } from '../../requests/voice/dictation';
import { prepareDictation } from '../../requests/voice/prepareDictation';
import { getLocaleRegion } from '../../requests/voice/speechLocales';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { preloadModel, selectRequestLanguage } from '../../store/requests/readThunks';
import { selectActiveEmployees, selectPresets } from '../../store/teamSelectors';
import { useDevice } from '../../ui/DeviceContext';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { useAppNavigation } from '../routes';
import { useVoiceProblems } from './useVoiceProblems';

export interface Recording {
  /** The one locale that is being recognised: "English (GB)". */
  languageName: string;
  transcript: string;
}

interface VoiceInput {
  /** Null while the microphone is off. */
  recording: Recording | null;
  startRecording: () => void;
  stopRecording: () => void;
  cancelRecording: () => void;
}

/** The microphone is on only while its screen is in view. `onComplete` receives a transcript that is not empty. */
export function useVoiceInput(onComplete: (transcript: string) => void): VoiceInput {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const { speech, getLocale } = useDevice();
  const language = useAppSelector(selectRequestLanguage);
  const { showProblem, offerLanguagePack } = useVoiceProblems(LANGUAGE_NAMES[language]);
  const [recording, setRecording] = useState<Recording | null>(null);
  const dictationRef = useRef<Dictation | null>(null);

  const stopRecording = useCallback(() => dictationRef.current?.stop(), []);
  const cancelRecording = useCallback(() => {
    dictationRef.current?.cancel();
    setRecording(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener(
        'change',
        (state) => state === 'background' && stopRecording(),
      );
      return () => {
        subscription.remove();
        cancelRecording();
      };
    }, [stopRecording, cancelRecording]),
  );

  const startDictation = (locale: string): void => {
    const state = store.getState();
    const region = getLocaleRegion(locale);
    const languageName = region ? `${LANGUAGE_NAMES[language]} (${region})` : LANGUAGE_NAMES[language];
    dictationRef.current?.cancel();
    dictationRef.current = new Dictation(speech, {
      locale,
      hints: listSpeechHints(selectActiveEmployees(state), selectPresets(state)),
      onTranscript: (transcript) => setRecording({ languageName, transcript }),
      onComplete(transcript) {
        setRecording(null);
        onComplete(transcript);
      },
      onProblem(problem) {
        setRecording(null);
        void showProblem(problem);
      },
    });
    setRecording({ languageName, transcript: '' });
    dictationRef.current.start();
    void store.dispatch(preloadModel());
  };

  const startRecording = useSingleFlight(async () => {
    Keyboard.dismiss();
    const setup = await prepareDictation(speech, language, getLocale().region);
    if (!navigation.isFocused()) return;
    if (setup.status === 'ready') startDictation(setup.locale);
    else if (setup.status === 'packMissing') void offerLanguagePack(setup);
    else void showProblem(setup.problem);
  });

  return { recording, startRecording, stopRecording, cancelRecording };
}
