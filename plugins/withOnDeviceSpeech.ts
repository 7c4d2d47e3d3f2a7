import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

export const PACKAGE_DIRECTORY = 'node_modules/expo-speech-recognition';

interface SourcePatch {
  /** Relative to `PACKAGE_DIRECTORY`. */
  path: string;
  original: string;
  replacement: string;
}

const IOS_PATCHES: SourcePatch[] = [
  // The library drops the flag for a locale without on-device support, and iOS then sends the audio to Apple.
  {
    path: 'ios/ExpoSpeechRecognizer.swift',
    original: `
    if recognizer.supportsOnDeviceRecognition {
      request.requiresOnDeviceRecognition = options.requiresOnDeviceRecognition
    }`,
    replacement: `
    request.requiresOnDeviceRecognition = true`,
  },
  // Fails before the microphone opens. JavaScript receives `nilRecognizer` as `language-not-supported`.
  {
    path: 'ios/ExpoSpeechRecognizer.swift',
    original: `
      let request = Self.prepareRequest(`,
    replacement: `
      guard recognizer.supportsOnDeviceRecognition else { throw RecognizerError.nilRecognizer }
      let request = Self.prepareRequest(`,
  },
  // Lets the app choose a locale that works. The app refuses to record in a build without this function.
  {
    path: 'ios/ExpoSpeechRecognitionModule.swift',
    original: `
    Function("supportsRecording") {`,
    replacement: `
    AsyncFunction("supportsLocaleOnDevice") { (identifier: String) -> Bool in
      return SFSpeechRecognizer(locale: Locale(identifier: identifier))?.supportsOnDeviceRecognition ?? false
    }

    Function("supportsRecording") {`,
  },
];

const ANDROID_PATCHES: SourcePatch[] = [
  // This function writes transcripts and staff names to logcat, from where they can enter a bug report.
  {
    path: 'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
    original: `
    private fun log(message: String) {
        Log.d("ExpoSpeechService", message)
    }`,
    replacement: `
    @Suppress("UNUSED_PARAMETER")
    private fun log(message: String) = Unit`,
  },
];

async function applyPatch(projectRoot: string, { path, original, replacement }: SourcePatch): Promise<void> {
  const filePath = join(projectRoot, PACKAGE_DIRECTORY, path);
  const source = await readFile(filePath, 'utf8');
  if (source.includes(replacement)) return;
  const parts = source.split(original);
  if (parts.length !== 2) {
    throw new Error(`Cannot patch ${filePath}: expected 1 match, found ${parts.length - 1}, for:${original}`);
  }
  await writeFile(filePath, parts.join(replacement));
}

const withSourcePatches: ConfigPlugin<{ platform: 'ios' | 'android'; patches: SourcePatch[] }> = (
  config,
  { platform, patches },
) =>
  withDangerousMod(config, [
    platform,
    async (modConfig) => {
      for (const patch of patches) await applyPatch(modConfig.modRequest.projectRoot, patch);
      return modConfig;
    },
  ]);

/**
 * Patches expo-speech-recognition at prebuild, because .npmrc turns install scripts off.
 * `expo.autolinking.buildFromSource` in package.json keeps a prebuilt binary from replacing the patched source.
 */
const withOnDeviceSpeech: ConfigPlugin = (config) => {
  const configWithIosMod = withSourcePatches(config, { platform: 'ios', patches: IOS_PATCHES });
  return withSourcePatches(configWithIosMod, { platform: 'android', patches: ANDROID_PATCHES });
};

export default withOnDeviceSpeech;
