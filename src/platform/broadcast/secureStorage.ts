import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../../core/broadcast/ports';

/** Readable while the phone is locked, and never restored to another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  readSecret: (name) => SecureStore.getItemAsync(name, OPTIONS),
  writeSecret: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
