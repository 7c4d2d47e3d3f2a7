import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

import { LANGUAGES } from '../../src/schedule/languages';
import { generateProjects } from './generateProjects';

const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/ShiftScheduler';
const NODE_MODULES_PATH = join(__dirname, '../../node_modules');
const ROSTER_MIME_TYPE = 'application/vnd.shiftscheduler.roster+json';
const LOCALES = LANGUAGES.map((language) => (language === 'zh' ? 'zh-Hans' : language));

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'shift-scheduler-'));
let projectDirectory;
let manifest;
let application;
let infoPlist;

function readText(path) {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function readAndroidXml(path) {
  return XML.parseXMLAsync(readText(`${ANDROID_DIRECTORY}/${path}`));
}

function readIosPlist(path) {
  return plist.parse(readText(`${IOS_DIRECTORY}/${path}`));
}

/** For each filter of an action, the values of all its `data` attributes. */
function listIntentFilterValues(action) {
  return application.activity[0]['intent-filter']
    .filter((filter) => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
    .map((filter) => filter.data.flatMap((data) => Object.values(data.$)));
}

beforeAll(async () => {
  projectDirectory = generateProjects(temporaryDirectory);
  ({ manifest } = await readAndroidXml('AndroidManifest.xml'));
  [application] = manifest.application;
  infoPlist = readIosPlist('Info.plist');
});

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

describe('Android', () => {
  test('requests only the internet and the microphone', () => {
    const permissions = manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(permissions).toEqual(['android.permission.INTERNET', 'android.permission.RECORD_AUDIO']);
  });

  test('turns backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes the app’s storage from %s', async (section) => {
    const resourcePath = application.$['android:dataExtractionRules'].replace('@', 'res/');
    const rules = (await readAndroidXml(`${resourcePath}.xml`))['data-extraction-rules'];

    expect(rules[section][0].exclude.map((rule) => rule.$)).toEqual(
      expect.arrayContaining(
        ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
      ),
    );
  });

  test('turns update checks off', () => {
    expect(application['meta-data'].map((entry) => entry.$)).toContainEqual({
      'android:name': 'expo.modules.updates.ENABLED',
      'android:value': 'false',
    });
  });

  test.each([
    ['VIEW', ['content', ROSTER_MIME_TYPE, 'application/octet-stream', 'application/json']],
    ['VIEW', ['content', '*/*', '.roster', String.raw`.*\\.roster`]],
    ['VIEW', ['shiftscheduler']],
    ['SEND', [ROSTER_MIME_TYPE, 'application/octet-stream', 'application/json']],
  ])('has a %s filter for %j', (action, values) => {
    expect(listIntentFilterValues(action)).toContainEqual(expect.arrayContaining(values));
  });

  test('declares every interface language', async () => {
    const { locale: locales } = (await readAndroidXml('res/xml/locales_config.xml'))['locale-config'];

    expect(locales.map((locale) => locale.$['android:name'])).toEqual(LOCALES);
  });
});

describe('iOS', () => {
  test('declares no tracking and no collected data', () => {
    expect(readIosPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test.each(['UserDefaults', 'FileTimestamp', 'SystemBootTime', 'DiskSpace'])(
    'gives a reason for using %s',
    (category) => {
      expect(readIosPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([expect.any(String)]),
      });
    },
  );

  test('turns update checks off', () => {
    expect(readIosPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  test('refuses plain HTTP', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test('does not expose its documents directory', () => {
    expect(infoPlist.UIFileSharingEnabled).toBeUndefined();
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('owns the roster document type', () => {
    const [declaration] = infoPlist.UTExportedTypeDeclarations;

    expect(declaration.UTTypeTagSpecification).toEqual({
      'public.filename-extension': ['roster'],
      'public.mime-type': [ROSTER_MIME_TYPE],
    });
    expect(infoPlist.CFBundleDocumentTypes[0]).toMatchObject({
      LSHandlerRank: 'Owner',
      LSItemContentTypes: [declaration.UTTypeIdentifier],
    });
  });

  test('declares every interface language', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LOCALES);
  });

  test.each(LOCALES.filter((locale) => locale !== 'en'))(
    'translates every permission text into %s',
    (locale) => {
      const strings = readText(`${IOS_DIRECTORY}/Supporting/${locale}.lproj/InfoPlist.strings`);
      const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

      expect(keys).toContain('NSMicrophoneUsageDescription');
      expect(keys.filter((key) => !strings.includes(key) || strings.includes(infoPlist[key]))).toEqual([]);
    },
  );

  test('leaves the layout direction to the app', () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  test('uses the scene life cycle that Xcode 27 requires', () => {
    expect(infoPlist.UIApplicationSceneManifest).toBeDefined();
  });

  // React Native 0.87 removed the class. With that pairing every JavaScript test passes and iOS does not compile.
  test('llama.rn uses RCTCxxBridge only if React Native has it', () => {
    const isUsed = readFileSync(join(NODE_MODULES_PATH, 'llama.rn/ios/RNLlama.mm'), 'utf8').includes(
      'RCTCxxBridge',
    );
    const isProvided = existsSync(join(NODE_MODULES_PATH, 'react-native/React/CxxBridge/RCTCxxBridge.mm'));

    expect({ isUsed, isProvided }).not.toEqual({ isUsed: true, isProvided: false });
  });
});

test.each([
  ['ios/ExpoSpeechRecognizer.swift', 'request.requiresOnDeviceRecognition = true'],
  [
    'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
    'fun log(message: String) = Unit',
  ],
])('the prebuild patches %s of the speech library', (path, expectedSource) => {
  expect(readText(`node_modules/expo-speech-recognition/${path}`)).toContain(expectedSource);
});
