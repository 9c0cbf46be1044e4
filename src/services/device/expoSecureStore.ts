import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecureStore } from '../SecureStore';

// iOS may prewarm the app while the phone is locked, when the default class is unreadable.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const expoSecureStore: SecureStore = {
  get: (key) => getItemAsync(key, OPTIONS),
  set: (key, value) => setItemAsync(key, value, OPTIONS),
  delete: (key) => deleteItemAsync(key, OPTIONS),
};
