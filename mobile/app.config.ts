// Lets this file import other TypeScript files.
import 'tsx/cjs';

import { existsSync } from 'node:fs';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { checkReleaseInputs } from './config/releaseChecks';
import { version } from './package.json';
import { darkColors, lightColors } from './src/theme/colors';
import { FONT_FAMILY } from './src/theme/metrics';

const APP_ID = 'hk.dimgo.app';
const ENV_FILE_PATH = path.join(__dirname, '../.env');
const MAP_ARCHIVE_PATH = path.join(__dirname, 'assets/map/hong-kong.pmtiles');
const NOTIFICATION_ICON = './assets/images/notificationIcon.png';

const PURPOSES_EN = {
  NSLocationWhenInUseUsageDescription:
    'DimGo uses your location to show nearby stops and places, plan from where you are, and remind you to get off.',
  NSMicrophoneUsageDescription: 'DimGo uses the microphone when you say a place instead of typing.',
  NSSpeechRecognitionUsageDescription: 'DimGo turns what you say into a place to search for.',
};

const PURPOSES_ZH: typeof PURPOSES_EN = {
  NSLocationWhenInUseUsageDescription:
    '點去會使用你的位置來顯示附近的車站和地點、由你所在之處規劃行程，以及提醒你落車。',
  NSMicrophoneUsageDescription: '當你以語音輸入地點時，點去會使用咪高風。',
  NSSpeechRecognitionUsageDescription: '點去會把你的語音轉為要搜尋的地點。',
};

const FONTS = ['400Regular', '500Medium', '600SemiBold', '700Bold'].map((face) => ({
  path: require.resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`),
  weight: parseInt(face, 10),
}));

if (existsSync(ENV_FILE_PATH)) {
  process.loadEnvFile(ENV_FILE_PATH);
}

const PLUGINS: ExpoConfig['plugins'] = [
  // Listed first so that it runs last, after the plugins whose defaults it removes.
  './config/withNativeSettings.ts',
  'expo-router',
  'expo-speech-recognition',
  ['expo-localization', { supportedLocales: ['en', 'zh-Hant'] }],
  ['expo-notifications', { icon: NOTIFICATION_ICON, color: lightColors.brand }],
  [
    'expo-location',
    {
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
    },
  ],
  [
    'expo-font',
    {
      // iOS groups the files by the typographic family in their name tables, which is Inter.
      ios: { fonts: FONTS.map((font) => font.path) },
      android: { fonts: [{ fontFamily: FONT_FAMILY, fontDefinitions: FONTS }] },
    },
  ],
  [
    'expo-splash-screen',
    {
      image: './assets/images/splash.png',
      imageWidth: 170,
      backgroundColor: lightColors.band,
      dark: { backgroundColor: darkColors.band },
    },
  ],
];

export default function createConfig(): ExpoConfig {
  // Expo sets NODE_ENV before it bundles a release, but after it first loads this module.
  const isRelease = process.env.NODE_ENV === 'production';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL || (isRelease ? '' : 'http://localhost:8000');
  if (isRelease) {
    const isArchiveOptional = process.env.EXPORT_WITHOUT_MAP_ARCHIVE === '1';
    checkReleaseInputs({ apiUrl, mapArchivePath: isArchiveOptional ? null : MAP_ARCHIVE_PATH });
  }

  return {
    name: 'DimGo',
    slug: 'dimgo',
    scheme: 'dimgo',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    extra: { apiUrl },
    locales: {
      en: { ios: PURPOSES_EN },
      'zh-Hant': {
        ios: { ...PURPOSES_ZH, CFBundleDisplayName: '點去' },
        android: { app_name: '點去' },
      },
    },
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...PURPOSES_EN,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !isRelease,
        },
      },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptiveIcon.png',
        monochromeImage: './assets/images/monochromeIcon.png',
        backgroundColor: lightColors.band,
      },
      // The reminder by time must not be delayed by the batching of alarms.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: PLUGINS,
  };
}
