import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ColorSchemeContext } from '@/theme';

/** Keeps a camera or photo screen dark in the light theme too. */
export function DarkScheme({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {children}
    </ColorSchemeContext>
  );
}
