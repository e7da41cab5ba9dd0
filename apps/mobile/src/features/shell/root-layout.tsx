import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, Slot, ThemeProvider } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DialogHost, ToastHost } from '@/components/ui';
import { useAuthState, useSessionManager } from '@/features/session/context';
import { useForegroundEffect } from '@/hooks/use-foreground-effect';
import { useServices } from '@/services/context';
import {
  loadThemePreference,
  useThemePreference,
} from '@/store/theme-preference';
import { ColorSchemeContext, palettes } from '@/theme';
import { fontSources } from '@/theme/fonts';

export function RootLayout(): ReactNode {
  const services = useServices();
  const manager = useSessionManager();
  const isRestoring = useAuthState().status === 'loading';
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isReady = !isRestoring && (areFontsLoaded || fontError !== null);

  useEffect(() => loadThemePreference(services.preferences), [services]);
  useForegroundEffect(() => void manager.restoreSession());
  useEffect(() => {
    if (isReady) void hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppTheme>
          <Slot />
          <ToastHost />
          <DialogHost />
        </AppTheme>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const { setNativeColorScheme } = useServices();
  const preference = useThemePreference();
  useEffect(() => {
    setNativeColorScheme(preference);
  }, [setNativeColorScheme, preference]);

  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = preference === 'system' ? systemScheme : preference;
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: palettes[scheme].canvas },
  };
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ColorSchemeContext>
  );
}
