import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, EmptyState, Text } from '@/components/ui';
import { contentColumn, space, useActiveScheme, usePalette } from '@/theme';

/** Can replace the root layout, so it requires no provider. Without one it is dark. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const palette = usePalette();
  const scheme = useActiveScheme();
  useEffect(() => void hideSplashScreen(), []);
  return (
    <ScrollView
      style={{ backgroundColor: palette.canvas }}
      contentContainerStyle={[contentColumn, styles.content]}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <EmptyState
        icon="warning"
        colorRole="danger"
        title="Something went wrong"
        message="Your saved work is safe on this phone."
      >
        <Button label="Try again" variant="primary" onPress={retry} />
      </EmptyState>
      <Text
        variant="caption"
        color="muted"
        align="center"
        numberOfLines={4}
        selectable
      >
        {error.message}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.xxxl,
  },
});
