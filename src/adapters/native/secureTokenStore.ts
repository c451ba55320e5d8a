import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { TokenStore } from '../deviceServices';

const TOKEN_KEY = 'accountToken';

/** Bluetooth keeps the app running on a locked phone, where the default level is inaccessible. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  setToken: (token) => setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
