import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore, type Toast } from '@/store/toast';
import {
  ColorSchemeContext,
  contentColumn,
  durationsMs,
  minHeights,
  radii,
  space,
  useActiveScheme,
  usePalette,
} from '@/theme';

import { Icon } from './icon';
import { Text } from './text';

const TOAST_STYLES = {
  success: { icon: 'checkmark-circle', durationMs: 2500 },
  danger: { icon: 'alert-circle', durationMs: 6000 },
} as const;

/** Shows the current toast above the tab bar, the screen's footer and the keyboard. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const barHeight = useToastStore((state) =>
    Math.max(minHeights.tabBar, ...state.footers.map(({ height }) => height)),
  );
  const insets = useSafeAreaInsets();
  // The opposite scheme sets the toast apart from the cards and buttons around it.
  const scheme = useActiveScheme() === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_STYLES[toast.role].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.container,
        { bottom: insets.bottom + barHeight + space.md },
      ]}
    >
      <View style={contentColumn}>
        <ColorSchemeContext value={scheme}>
          <ToastCard toast={toast} />
        </ColorSchemeContext>
      </View>
    </KeyboardStickyView>
  );
}

function ToastCard({ toast }: { toast: Toast }): ReactNode {
  const palette = usePalette();
  return (
    <Animated.View
      role="status"
      entering={FadeIn.duration(durationsMs.state)}
      style={[styles.card, { backgroundColor: palette.control }]}
    >
      <Icon name={TOAST_STYLES[toast.role].icon} size={22} color={toast.role} />
      <Text variant="bodyStrong">{toast.message}</Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  card: {
    minHeight: minHeights.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
});
