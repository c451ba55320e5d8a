import type { ComponentType } from 'react';

import type { MapRendererProps } from '@/types/map';

import type {
  CrashReporter,
  DeviceControls,
  FilePicker,
  NetworkState,
  ShareSheet,
  TokenStore,
  ViewCapture,
} from './deviceServices';
import type { FileStore } from './fileStore';
import type { LoggerTransport } from './loggerTransport';
import type { SqlConnection } from './sqlConnection';

/** Everything that needs a phone. An entry point creates it and hands it to the app. */
export interface Adapters {
  /** Base URL of the Kerbline server. */
  apiUrl: string;
  loggerTransport: LoggerTransport;
  openSqlConnection(): Promise<SqlConnection>;
  fileStore: FileStore;
  tokenStore: TokenStore;
  /** Null where satellite imagery is unavailable, as on Android without a map key. */
  SatelliteMap: ComponentType<MapRendererProps> | null;
  viewCapture: ViewCapture;
  shareSheet: ShareSheet;
  filePicker: FilePicker;
  networkState: NetworkState;
  crashReporter: CrashReporter;
  deviceControls: DeviceControls;
  getRandomBytes(byteCount: number): Uint8Array;
}
