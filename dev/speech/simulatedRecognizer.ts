import type { SpeechEvent, SpeechPlatform, SpeechRecognizer } from '../../src/ports/speech';

const SHARED_LOCALES = 'de-DE en-GB en-US es-ES es-US fr-FR hi-IN it-IT ja-JP ko-KR pt-BR ru-RU tr-TR'.split(
  ' ',
);
const ANDROID_LOCALES = [...SHARED_LOCALES, 'cmn-Hans-CN', 'cmn-Hant-TW'];
const IOS_LOCALES = [...SHARED_LOCALES, 'ar-SA', 'hi-IN-translit', 'zh-CN', 'zh-TW'];

/** The phones that can be simulated, with their descriptions. */
export const SPEECH_SCENARIOS = {
  ios: 'iPhone',
  iosServerOnly: 'iPhone that would send this language to Apple',
  iosDictationOff: 'iPhone with Dictation turned off',
  iosUnpatched: 'iPhone build without the native patch',
  android: 'Android 14',
  androidPackMissing: 'Android 14 without the language pack',
  android12: 'Android 12',
  permissionDenied: 'Microphone permission refused',
  recognizerCrash: 'Recogniser process dies',
} as const;

export type SpeechScenario = keyof typeof SPEECH_SCENARIOS;

/** A recogniser without audio. It emits the events of expo-speech-recognition, in its order, for words that are passed in. */
export class SimulatedRecognizer implements SpeechRecognizer {
  /** The options of the running recording. */
  recording: { locale: string; hints: string[] } | null = null;
  permissionRequestCount = 0;
  settingsOpenCount = 0;

  private readonly listeners = new Set<(event: SpeechEvent) => void>();
  private readonly downloadedLocales: string[] = [];
  private interimTranscript = '';

  constructor(public scenario: SpeechScenario = 'ios') {}

  getPlatform(): SpeechPlatform {
    if (!this.isAndroid()) {
      const supportsLocaleOnDevice = async (): Promise<boolean> => this.scenario !== 'iosServerOnly';
      return {
        name: 'ios',
        supportsLocaleOnDevice: this.scenario === 'iosUnpatched' ? null : supportsLocaleOnDevice,
      };
    }
    return {
      name: 'android',
      apiLevel: this.scenario === 'android12' ? 31 : 34,
      // Android 12 can also answer true.
      supportsOnDeviceRecognition: () => true,
      downloadLanguagePack: async (locale) => {
        this.downloadedLocales.push(locale);
        return 'download_success';
      },
    };
  }

  async listLocales(): ReturnType<SpeechRecognizer['listLocales']> {
    const locales = this.isAndroid() ? ANDROID_LOCALES : IOS_LOCALES;
    return {
      locales,
      installedLocales: this.scenario === 'androidPackMissing' ? this.downloadedLocales : locales,
    };
  }

  async requestMicrophonePermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.scenario !== 'permissionDenied';
  }

  openSettings(): void {
    this.settingsOpenCount += 1;
  }

  start(options: { locale: string; hints: string[] }): void {
    this.recording = options;
    this.emitEvent({ type: 'start' });
    if (this.scenario === 'iosDictationOff') this.failRecording('service-not-allowed');
    if (this.scenario === 'recognizerCrash') this.failRecording('network');
  }

  stop(): void {
    if (this.interimTranscript === '') return this.failRecording('no-speech');
    this.finishPhrase();
    this.endRecording();
  }

  abort(): void {
    this.failRecording('aborted');
  }

  addListener(listener: (event: SpeechEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** `transcript` is the whole phrase so far. */
  hearWords(transcript: string): void {
    this.interimTranscript = transcript;
    this.emitEvent({ type: 'result', transcript, isFinal: false });
  }

  /** The speaker pauses, and the recording continues. */
  finishPhrase(): void {
    this.emitEvent({ type: 'result', transcript: this.interimTranscript, isFinal: true });
    this.interimTranscript = '';
  }

  failRecording(code: string): void {
    this.emitEvent({ type: 'error', code });
    this.endRecording();
  }

  /** Native events never arrive during the call that causes them. */
  emitEvent(event: SpeechEvent): void {
    void Promise.resolve().then(() => this.listeners.forEach((listener) => listener(event)));
  }

  private endRecording(): void {
    this.recording = null;
    this.interimTranscript = '';
    this.emitEvent({ type: 'end' });
  }

  private isAndroid(): boolean {
    return this.scenario.startsWith('android');
  }
}
