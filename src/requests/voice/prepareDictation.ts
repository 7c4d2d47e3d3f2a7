import type { SpeechLocales, SpeechPlatform, SpeechRecognizer } from '../../ports/speech';
import type { Language } from '../../schedule/languages';
import { rankSpeechLocales } from './speechLocales';

/** Below Android 13, "on-device" is only a hint to a recogniser that may use the network. */
const MIN_ANDROID_API_LEVEL = 33;

export type VoiceProblem =
  | 'systemTooOld'
  /** The device has no recogniser that is certain to work without the network. */
  | 'noOnDeviceRecognizer'
  | 'languageUnsupported'
  /** iOS: Dictation is off, or its files for the language are missing. */
  | 'dictationNotSetUp'
  | 'permissionDenied'
  | 'noSpeech'
  | 'recognizerFailed';

export type DictationSetup =
  | { status: 'ready'; locale: string }
  | { status: 'packMissing'; downloadPack: () => ReturnType<AndroidPlatform['downloadLanguagePack']> }
  | { status: 'refused'; problem: VoiceProblem };

type AndroidPlatform = Extract<SpeechPlatform, { name: 'android' }>;
type IosPlatform = Extract<SpeechPlatform, { name: 'ios' }>;
/** Resolves the recogniser's tags for the request language, best first. */
type ListLocales = () => Promise<SpeechLocales>;

function createRefusal(problem: VoiceProblem): DictationSetup {
  return { status: 'refused', problem };
}

async function findAndroidLocale(
  platform: AndroidPlatform,
  listLocales: ListLocales,
): Promise<DictationSetup> {
  if (platform.apiLevel < MIN_ANDROID_API_LEVEL) return createRefusal('systemTooOld');
  if (!platform.supportsOnDeviceRecognition()) return createRefusal('noOnDeviceRecognizer');
  const {
    locales: [supportedLocale],
    installedLocales: [installedLocale],
  } = await listLocales();
  if (installedLocale) return { status: 'ready', locale: installedLocale };
  if (!supportedLocale) return createRefusal('languageUnsupported');
  return { status: 'packMissing', downloadPack: () => platform.downloadLanguagePack(supportedLocale) };
}

async function findIosLocale(
  { supportsLocaleOnDevice }: IosPlatform,
  listLocales: ListLocales,
): Promise<DictationSetup> {
  if (!supportsLocaleOnDevice) return createRefusal('noOnDeviceRecognizer');
  const { locales } = await listLocales();
  for (const locale of locales) if (await supportsLocaleOnDevice(locale)) return { status: 'ready', locale };
  return createRefusal(locales.length > 0 ? 'dictationNotSetUp' : 'languageUnsupported');
}

/** Finds a locale that the device is certain to recognise without the network, and only then asks for the microphone. */
export async function prepareDictation(
  recognizer: SpeechRecognizer,
  language: Language,
  region: string | null,
): Promise<DictationSetup> {
  const listLocales: ListLocales = async () => {
    const { locales, installedLocales } = await recognizer.listLocales();
    return {
      locales: rankSpeechLocales(locales, language, region),
      installedLocales: rankSpeechLocales(installedLocales, language, region),
    };
  };
  try {
    const platform = recognizer.getPlatform();
    const setup = await (platform.name === 'android'
      ? findAndroidLocale(platform, listLocales)
      : findIosLocale(platform, listLocales));
    if (setup.status !== 'ready') return setup;
    return (await recognizer.requestMicrophonePermission()) ? setup : createRefusal('permissionDenied');
  } catch {
    return createRefusal('recognizerFailed');
  }
}
