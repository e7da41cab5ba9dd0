import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type StatusAppearance } from '@/components/ui';
import { useSyncStatus } from '@/features/session/context';
import type { SyncStatus } from '@/sync/sync-engine';
import { minHeights, radii, useTint } from '@/theme';

export function getSyncAppearance({
  pendingCount,
  attentionCount,
  connection,
}: SyncStatus): StatusAppearance {
  const isOnline = connection === 'online';
  if (attentionCount > 0)
    return {
      label: `${attentionCount + pendingCount} not sent`,
      icon: 'alert-circle',
      colorRole: 'danger',
    };
  if (pendingCount > 0)
    return {
      label: `${pendingCount} waiting`,
      icon: isOnline ? 'cloud-upload' : 'cloud-offline',
      colorRole: 'warning',
    };
  return isOnline
    ? { label: 'Synced', icon: 'cloud-done', colorRole: 'neutral' }
    : { label: 'Offline', icon: 'cloud-offline', colorRole: 'neutral' };
}

/** Counts the unsent changes, and opens Sync status. */
export function SyncBadge(): ReactNode {
  const { label, icon, colorRole } = useSyncStatus(getSyncAppearance);
  const backgroundColor = useTint(colorRole);
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      onPress={() => router.navigate('/sync-status')}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        <Icon name={icon} size={16} color={colorRole} />
        <Text
          variant="captionStrong"
          color={colorRole}
          maxFontSizeMultiplier={1.15}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: minHeights.target, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: radii.round,
  },
});
