import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Text } from '@/components/ui';
import { palettes, space } from '@/theme';

/** Replaces the root layout, so it may use no provider. It is always dark. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => void hideSplashScreen(), []);
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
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
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: palettes.dark.canvas,
  },
});
