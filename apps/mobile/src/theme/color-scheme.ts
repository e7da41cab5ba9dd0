import { createContext, use } from 'react';

import {
  getTint,
  palettes,
  type ColorRole,
  type ColorScheme,
  type Palette,
} from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useActiveScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

export function usePalette(): Palette {
  return palettes[useActiveScheme()];
}

export function useTint(role: ColorRole): string {
  return getTint(useActiveScheme(), role);
}
