import * as SecureStore from 'expo-secure-store';

import type { CredentialStorage } from '../types';

const STORAGE_KEY = 'session';
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const credentials: CredentialStorage = {
  readCredential: () => SecureStore.getItemAsync(STORAGE_KEY, OPTIONS),
  writeCredential: (value) =>
    SecureStore.setItemAsync(STORAGE_KEY, value, OPTIONS),
  deleteCredential: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
