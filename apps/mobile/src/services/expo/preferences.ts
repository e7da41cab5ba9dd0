import { Storage } from 'expo-sqlite/kv-store';

import type { PreferenceStorage } from '../types';

export const preferences: PreferenceStorage = {
  readPreference: (key) => Storage.getItemSync(key),
  writePreference: (key, value) => Storage.setItemSync(key, value),
};
