import type { ExpoConfig } from 'expo/config';

import easConfig from './eas.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.shiftscheduler.mobile';
const BRAND_COLOR = '#08695F';

/** Apple's reason codes for the APIs that React Native and the file system libraries call. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1', '85F4.1'],
};

const config: ExpoConfig = {
  name: 'Shift Scheduler',
  slug: 'shift-scheduler',
  version,
  scheme: 'shiftscheduler',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: category,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Expo's template and libraries add these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Without scene support, an app built with Xcode 27 terminates at launch.
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: { extraProguardRules: '-keep class com.rnllama.** { *; }' },
      },
    ],
    'expo-speech-recognition',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#0E1113' },
      },
    ],
    [
      'llama.rn',
      { entitlementsProfile: Object.keys(easConfig.build), forceCxx20: true, enableOpenCLAndHexagon: false },
    ],
    // Expo compiles each of these alone, so a plugin can import only types from another TypeScript file.
    './plugins/withDataExtractionRules.ts',
    './plugins/withDocumentTypes.ts',
    './plugins/withLlamaArtifacts.ts',
    './plugins/withLocales.ts',
    './plugins/withModelRelease.ts',
    './plugins/withOnDeviceSpeech.ts',
  ],
};

export default config;
