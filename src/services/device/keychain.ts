import * as SecureStore from 'expo-secure-store';

import type { Keychain } from './chunkedSecretStore';

/** Readable while the screen is locked, for reconnecting, and never restored to another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
