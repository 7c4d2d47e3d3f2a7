import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import withOnDeviceSpeech, { PACKAGE_DIRECTORY } from './withOnDeviceSpeech';

const REPOSITORY_ROOT = join(__dirname, '..');
const RECOGNIZER_PATH = 'ios/ExpoSpeechRecognizer.swift';
const MODULE_PATH = 'ios/ExpoSpeechRecognitionModule.swift';
const SERVICE_PATH = 'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt';

describe('on a copy of the installed package', () => {
  let projectRoot;
  const getPath = (path) => join(projectRoot, PACKAGE_DIRECTORY, path);
  const readSource = (path) => readFileSync(getPath(path), 'utf8');

  function runPrebuildMod(platform) {
    const config = withOnDeviceSpeech({ name: 'test', slug: 'test' });
    return config.mods[platform].dangerous({ ...config, modRequest: { projectRoot, platform } });
  }

  beforeEach(() => {
    projectRoot = mkdtempSync(join(tmpdir(), 'speech-patch-'));
    cpSync(join(REPOSITORY_ROOT, PACKAGE_DIRECTORY), getPath(''), { recursive: true });
  });
  afterEach(() => rmSync(projectRoot, { recursive: true }));

  test('every iOS request requires on-device recognition', async () => {
    await runPrebuildMod('ios');
    expect(readSource(RECOGNIZER_PATH).match(/^ *request\.requiresOnDeviceRecognition.*/gm)).toEqual([
      '    request.requiresOnDeviceRecognition = true',
    ]);
  });

  test('iOS throws for an unsupported locale before it opens the microphone', async () => {
    await runPrebuildMod('ios');
    const [sourceBeforeMicrophone] = readSource(RECOGNIZER_PATH).split('try prepareMicrophoneRecognition');
    expect(sourceBeforeMicrophone).toContain('guard recognizer.supportsOnDeviceRecognition else { throw');
  });

  test('the function that the adapter calls is defined once after two prebuilds', async () => {
    await runPrebuildMod('ios');
    await runPrebuildMod('ios');
    expect(readSource(MODULE_PATH).match(/Function\("supportsLocaleOnDevice"\)/g)).toHaveLength(1);
  });

  test('Android logs nothing but the name of a service', async () => {
    await runPrebuildMod('android');
    expect(readSource(SERVICE_PATH).match(/\bLog\.\w\(.*/g)).toEqual([
      expect.stringContaining('Found service'),
    ]);
  });

  test.each([
    ['ios', RECOGNIZER_PATH],
    ['android', SERVICE_PATH],
  ])('the %s prebuild fails when %s no longer matches', async (platform, path) => {
    writeFileSync(getPath(path), '// A later release');
    await expect(runPrebuildMod(platform)).rejects.toThrow('expected 1 match, found 0');
  });
});

test.each([
  ['apple', 'ios', (module) => module.pods[0].podspecDir],
  ['android', 'android', (module) => module.projects[0].sourceDir],
])(
  '%s autolinking compiles the patched directory %s from source',
  (platform, directory, getSourceDirectory) => {
    const command = require.resolve('expo/bin/autolinking');
    const output = execFileSync(process.execPath, [command, 'resolve', '--platform', platform, '--json'], {
      cwd: REPOSITORY_ROOT,
    });
    const { modules, configuration } = JSON.parse(output);
    const module = modules.find(({ packageName }) => packageName === 'expo-speech-recognition');
    expect(getSourceDirectory(module)).toBe(join(REPOSITORY_ROOT, PACKAGE_DIRECTORY, directory));
    expect(configuration.buildFromSource).toContain('expo-speech-recognition');
  },
);
