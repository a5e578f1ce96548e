import type { ExpoConfig } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const APP_ID = process.env.APP_ID ?? 'app.latchway';
const MAPS_KEY = process.env.EXPO_PUBLIC_GOOGLE_MAPS_KEY;

const LOCALES = join(__dirname, '../../packages/shared/locales');
const LANGUAGES = readdirSync(LOCALES).filter((name) => !name.startsWith('.'));

/** What iOS shows when it asks for a permission, by `Info.plist` key. */
const promptsIn = (language: string): Record<string, string> =>
  JSON.parse(readFileSync(join(LOCALES, language, 'permissions.json'), 'utf8'));
const prompts = promptsIn('en');

const config: ExpoConfig = {
  name: 'Latchway',
  slug: 'latchway',
  scheme: 'latchway',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: promptsIn(language) }]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Plain HTTP only to a server on the same network, as in development.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: '#FFD23F',
    },
    allowBackup: false,
    // The template and libraries add these; nothing in the app uses them.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/splash.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-nfc-manager',
      {
        nfcPermission: prompts.NFCReaderUsageDescription,
        includeNdefEntitlement: false,
      },
    ],
    ['react-native-maps', { iosGoogleMapsApiKey: MAPS_KEY, androidGoogleMapsApiKey: MAPS_KEY }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#141310' },
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    'expo-web-browser',
  ],
};

export default config;
