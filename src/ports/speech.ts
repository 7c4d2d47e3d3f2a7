export type SpeechEvent =
  | { type: 'start' }
  /** The words since the last final result. A session can have several final results. */
  | { type: 'result'; transcript: string; isFinal: boolean }
  /** An `end` event follows, except when iOS cannot create its recogniser. */
  | { type: 'error'; code: string }
  | { type: 'end' };

export interface SpeechLocales {
  /** The recogniser's own tags, such as `cmn-Hans-CN`. */
  locales: string[];
  /** On iOS this repeats `locales`, and says nothing about what is installed. */
  installedLocales: string[];
}

export type SpeechPlatform =
  | {
      name: 'android';
      apiLevel: number;
      supportsOnDeviceRecognition: () => boolean;
      /** The system does the download, and reports no progress. Rejects when it fails. */
      downloadLanguagePack: (
        locale: string,
      ) => Promise<'download_success' | 'download_scheduled' | 'opened_dialog'>;
    }
  | {
      name: 'ios';
      /** Null in a build that lacks the native patch, where recognition can fall back to Apple's servers. */
      supportsLocaleOnDevice: ((locale: string) => Promise<boolean>) | null;
    };

/** The subset of expo-speech-recognition that the app uses. */
export interface SpeechRecognizer {
  getPlatform: () => SpeechPlatform;
  /** On Android it can reject, or list nothing. */
  listLocales: () => Promise<SpeechLocales>;
  /** Resolves true when the permission is granted. */
  requestMicrophonePermission: () => Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings: () => void;
  /** Starts continuous on-device recognition. A failure is reported as an event. */
  start: (options: { locale: string; hints: string[] }) => void;
  /** Ends with a last result. */
  stop: () => void;
  /** Ends at once, with the error `aborted`. */
  abort: () => void;
  /** Returns the function that removes the listener. */
  addListener: (listener: (event: SpeechEvent) => void) => () => void;
}
