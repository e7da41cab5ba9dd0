import { z } from 'zod';
import { create } from 'zustand';

import type { PreferenceStorage } from '@/services/types';

const PREFERENCE_KEY = 'theme';
const themePreferenceSchema = z
  .enum(['system', 'dark', 'light'])
  .catch('system');

export type ThemePreference = z.infer<typeof themePreferenceSchema>;

export const useThemePreference = create<ThemePreference>(() => 'system');

export function loadThemePreference(storage: PreferenceStorage): void {
  useThemePreference.setState(
    themePreferenceSchema.parse(storage.readPreference(PREFERENCE_KEY)),
  );
}

export function saveThemePreference(
  storage: PreferenceStorage,
  preference: ThemePreference,
): void {
  useThemePreference.setState(preference);
  storage.writePreference(PREFERENCE_KEY, preference);
}
