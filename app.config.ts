import type { ExpoConfig } from 'expo/config';

import de from './src/i18n/locales/de.json';
import en from './src/i18n/locales/en.json';
import es from './src/i18n/locales/es.json';
import it from './src/i18n/locales/it.json';
import pl from './src/i18n/locales/pl.json';

const BRAND_BACKGROUND = '#020617';
const APPLICATION_ID = 'com.kerbline.app';

/** The `ios` key keeps the permission texts out of Android's resources. */
const LOCALES = {
  en: { ios: en.ios },
  pl: { ios: pl.ios },
  de: { ios: de.ios },
  it: { ios: it.ios },
  es: { ios: es.ios },
};

const apiUrl = process.env.KERBLINE_API_URL || 'http://localhost:8787';
const androidMapKey = process.env.KERBLINE_ANDROID_MAP_KEY;
const sentryDsn = process.env.KERBLINE_SENTRY_DSN;
/** The plugin uploads source maps and debug symbols, and fails a release build without the token. */
const sentryPlugins = process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : [];

const config: ExpoConfig = {
  name: 'Kerbline',
  slug: 'kerbline',
  scheme: 'kerbline',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // The navigator locks every screen but Live and Compare to portrait.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: LOCALES,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: {
      ...en.ios,
      // By default async-storage keeps the settings out of backups.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ],
  },
  plugins: [
    // Android 11 and older cannot scan for Bluetooth devices without the location permission.
    ['expo-build-properties', { android: { minSdkVersion: 31 } }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BRAND_BACKGROUND },
    ],
    ['expo-localization', { supportedLocales: Object.keys(LOCALES) }],
    // Its own backup rules leave out the database and every file.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    './plugins/withAndroidBackupRules',
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['react-native-ble-plx', { neverForLocation: true, modes: ['central'] }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
    ...sentryPlugins,
  ],
  extra: { apiUrl, sentryDsn, hasAndroidMapKey: Boolean(androidMapKey) },
};

export default config;
