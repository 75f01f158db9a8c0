import type { ExpoConfig } from 'expo/config';

import englishTexts from './locales/native/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.kinpulse';
const { NSCameraUsageDescription, NSPhotoLibraryUsageDescription, NSPhotoLibraryAddUsageDescription } =
  englishTexts.ios;

/** Libraries add these to the manifest, and the app uses none of them. */
const BLOCKED_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const config: ExpoConfig = {
  name: 'Kinpulse',
  slug: 'kinpulse',
  scheme: 'kinpulse',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: './locales/native/en.json',
    'zh-Hans': './locales/native/zh-Hans.json',
    'zh-Hant': './locales/native/zh-Hant.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    // The share sheet's "Save Image" needs this text.
    infoPlist: { NSPhotoLibraryAddUsageDescription },
  },
  android: {
    package: APPLICATION_ID,
    // The system's backup would restore the database without its key.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#3D9A42',
    },
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    './plugins/withReminderResources',
    '@react-native-community/datetimepicker',
    ['expo-sqlite', { useSQLCipher: true }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans', 'zh-Hant'] }],
    [
      'expo-camera',
      {
        cameraPermission: NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    ['expo-image-picker', { photosPermission: NSPhotoLibraryUsageDescription, microphonePermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F7F8FA',
        dark: { backgroundColor: '#1C1C1E' },
      },
    ],
    [
      'expo-build-properties',
      // Notifee ships its Android core as a local Maven repository.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
  ],
};

export default config;
