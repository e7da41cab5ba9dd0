import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/store/toast';
import { radii, space, usePalette } from '@/theme';

import { Icon } from './icon';
import { Text } from './text';

const TOAST_STYLES = {
  success: { icon: 'checkmark-circle', color: 'onSuccess', durationMs: 2500 },
  danger: { icon: 'alert-circle', color: 'onDanger', durationMs: 6000 },
} as const;

/** Shows the current toast at the top, where the keyboard cannot cover it. */
export function ToastHost(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_STYLES[toast.role].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { icon, color } = TOAST_STYLES[toast.role];
  return (
    <View style={[styles.container, { top: insets.top + space.xs }]}>
      <View
        role="status"
        style={[styles.toast, { backgroundColor: palette[toast.role] }]}
      >
        <Icon name={icon} color={color} />
        <Text variant="bodyStrong" color={color}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.card,
  },
});
