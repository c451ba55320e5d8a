import Constants from 'expo-constants';
import { toBlob } from 'html-to-image';

import type { Adapters } from '@/adapters/adapters';
import type { NetworkState, ShareSheet, TokenStore, ViewCapture } from '@/adapters/deviceServices';
import { openExpoSqlConnection } from '@/adapters/native/openExpoSqlConnection';

import { browserFilePicker } from './browserFilePicker';
import { browserFileStore, createNamedObjectUrl } from './browserFileStore';

const TOKEN_KEY = 'accountToken';

const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** Sharing downloads the file. */
const shareSheet: ShareSheet = {
  async shareFile({ uri }) {
    const fileName = decodeURIComponent(new URL(uri).hash.slice(1));
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};

const viewCapture: ViewCapture = {
  async captureView(view, { widthPx, heightPx }) {
    const options = { canvasWidth: widthPx, canvasHeight: heightPx, pixelRatio: 1 };
    const blob = await toBlob(view as unknown as HTMLElement, options);
    if (!blob) throw new Error(`Capturing a view at ${widthPx}×${heightPx} px gave no image`);
    return createNamedObjectUrl(blob, 'capture.png');
  },
};

const networkState: NetworkState = {
  subscribeToOnlineState(listener) {
    const controller = new AbortController();
    const notifyListener = (): void => listener(navigator.onLine);
    addEventListener('online', notifyListener, { signal: controller.signal });
    addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

export function createBrowserAdapters(): Omit<Adapters, 'loggerTransport'> {
  return {
    apiUrl: Constants.expoConfig?.extra?.apiUrl,
    openSqlConnection: openExpoSqlConnection,
    fileStore: browserFileStore,
    tokenStore,
    SatelliteMap: null,
    viewCapture,
    shareSheet,
    filePicker: browserFilePicker,
    networkState,
    crashReporter: { reportError: (error) => console.error('Crash report:', error) },
    deviceControls: {
      openSystemSettings: async () => console.info('A phone opens its system settings here'),
      playHaptic: () => undefined,
      keepScreenAwake: () => () => undefined,
    },
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
