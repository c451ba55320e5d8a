import Constants from 'expo-constants';
import { getRandomBytes } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Adapters } from '../adapters';
import { createSentryReporter } from './createSentryReporter';
import { nativeDeviceControls } from './nativeDeviceControls';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileStore } from './nativeFileStore';
import { nativeNetworkState } from './nativeNetworkState';
import { nativeViewCapture } from './nativeViewCapture';
import { openExpoSqlConnection } from './openExpoSqlConnection';
import { SatelliteMap } from './SatelliteMap';
import { secureTokenStore } from './secureTokenStore';

/** The `extra` section of app.config.ts. */
const buildSettingsSchema = z.object({
  apiUrl: z.string(),
  sentryDsn: z.string().optional(),
  hasAndroidMapKey: z.boolean(),
});

/** Creates every adapter but the logger transport, which differs between the entry points. */
export function createNativeAdapters(): Omit<Adapters, 'loggerTransport'> {
  const { apiUrl, sentryDsn, hasAndroidMapKey } = buildSettingsSchema.parse(
    Constants.expoConfig?.extra,
  );
  // Google Maps crashes without a key; Apple Maps needs none.
  const canShowSatelliteMap = Platform.OS === 'ios' || hasAndroidMapKey;
  return {
    apiUrl,
    crashReporter: createSentryReporter(sentryDsn),
    openSqlConnection: openExpoSqlConnection,
    fileStore: nativeFileStore,
    tokenStore: secureTokenStore,
    SatelliteMap: canShowSatelliteMap ? SatelliteMap : null,
    viewCapture: nativeViewCapture,
    shareSheet: { shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }) },
    filePicker: nativeFilePicker,
    networkState: nativeNetworkState,
    deviceControls: nativeDeviceControls,
    getRandomBytes,
  };
}
