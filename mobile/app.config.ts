import type { ExpoConfig } from 'expo/config';

import { googleServicesFiles, isFirebaseConfigured } from './firebaseConfig';
import { ios as prompts } from './i18n/native/en.json';
import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'app.aplomb.mobile';
const BRAND_COLOR = '#C2410C';
const DARK_BRAND_COLOR = '#7C2D12';

const permissionPlugins: Plugins = [
  [
    'expo-location',
    {
      locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: prompts.NSLocationAlwaysAndWhenInUseUsageDescription,
      locationAlwaysPermission: false,
      // expo-location links Core Motion, so App Store Connect rejects a build without this text.
      motionUsagePermission: prompts.NSMotionUsageDescription,
      // expo-location refuses to start geofencing on iOS without the location background mode.
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: prompts.NSCameraUsageDescription,
      photosPermission: prompts.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

const firebasePlugins: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

const config: ExpoConfig = {
  name: 'Aplomb',
  slug: 'aplomb',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOR,
  locales: { en: './i18n/native/en.json', fr: './i18n/native/fr.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    ...(isFirebaseConfigured && { googleServicesFile: googleServicesFiles.ios }),
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The server holds the copy. A restored database would resend an outdated outbox.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    ...(isFirebaseConfigured && { googleServicesFile: googleServicesFiles.android }),
  },
  plugins: [
    ...permissionPlugins,
    ...(isFirebaseConfigured ? firebasePlugins : []),
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BRAND_COLOR },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    'expo-background-task',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
  ],
  experiments: { reactCompiler: true },
  extra: { isFirebaseConfigured },
};

export default config;
