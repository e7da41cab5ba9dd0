import { Appearance } from 'react-native';

import type { ColorScheme } from '@/theme';

export function setNativeColorScheme(scheme: ColorScheme | 'system'): void {
  Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
}
