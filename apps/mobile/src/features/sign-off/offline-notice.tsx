import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useIsOffline } from '@/features/session/context';
import { space } from '@/theme';

/** Shows `text` while the phone is offline. */
export function OfflineNotice({ text }: { text: string }): ReactNode {
  const isOffline = useIsOffline();
  if (!isOffline) return null;
  return (
    <View aria-live="polite" style={styles.notice}>
      <Icon name="cloud-offline" size={16} color="warning" />
      <Text variant="captionStrong" color="warning" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
