import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';

import type { SpeechPlatform, SpeechRecognizer } from '../ports/speech';

/** plugins/withOnDeviceSpeech adds this function to the Swift module. */
const nativeModule: typeof ExpoSpeechRecognitionModule & {
  supportsLocaleOnDevice?: (locale: string) => Promise<boolean>;
} = ExpoSpeechRecognitionModule;

function getPlatform(): SpeechPlatform {
  if (Platform.OS !== 'android')
    return {
      name: 'ios',
      supportsLocaleOnDevice: nativeModule.supportsLocaleOnDevice?.bind(nativeModule) ?? null,
    };
  return {
    name: 'android',
    apiLevel: Platform.Version,
    supportsOnDeviceRecognition: () => nativeModule.supportsOnDeviceRecognition(),
    downloadLanguagePack: async (locale) =>
      (await nativeModule.androidTriggerOfflineModelDownload({ locale })).status,
  };
}

export const speechRecognizer: SpeechRecognizer = {
  getPlatform,
  // Without a service package, Android asks its on-device recogniser.
  listLocales: () => nativeModule.getSupportedLocales({}),
  // On-device recognition does not need iOS's speech permission, whose prompt says that audio goes to Apple.
  requestMicrophonePermission: async () => (await nativeModule.requestMicrophonePermissionsAsync()).granted,
  openSettings: () => void Linking.openSettings(),
  start: ({ locale, hints }) =>
    nativeModule.start({
      lang: locale,
      contextualStrings: hints,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
    }),
  stop: () => nativeModule.stop(),
  abort: () => nativeModule.abort(),
  addListener(listener) {
    const subscriptions = [
      nativeModule.addListener('start', () => listener({ type: 'start' })),
      // iOS 18 ends a session with a final result that has no alternatives.
      nativeModule.addListener('result', ({ results, isFinal }) =>
        listener({ type: 'result', transcript: results[0]?.transcript ?? '', isFinal }),
      ),
      nativeModule.addListener('error', ({ error }) => listener({ type: 'error', code: error })),
      nativeModule.addListener('end', () => listener({ type: 'end' })),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
