import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  IconTile,
  Text,
  type StatusAppearance,
} from '@/components/ui';
import { formatDateTime } from '@/domain/dates';
import { useCalendar } from '@/features/session/clock';
import { useSession, useSyncStatus } from '@/features/session/context';
import type { SyncStatus } from '@/sync/sync-engine';
import { space } from '@/theme';

function getConnectionAppearance({
  connection,
  pendingCount,
  attentionCount,
}: SyncStatus): StatusAppearance & { message: string } {
  if (connection === 'offline') {
    return {
      label: 'No connection',
      icon: 'cloud-offline',
      colorRole: 'warning',
      message:
        'Your work is saved on this phone. It will be sent as soon as you have a signal.',
    };
  }
  if (connection === 'server_error') {
    return {
      label: 'The server has a problem',
      icon: 'cloud-offline',
      colorRole: 'warning',
      message:
        'Your work is saved on this phone. Sheave keeps trying by itself.',
    };
  }
  if (attentionCount > 0) {
    return {
      label: 'Some work was not sent',
      icon: 'alert-circle',
      colorRole: 'danger',
      message: 'It stays on this phone until you send it again or discard it.',
    };
  }
  if (pendingCount > 0) {
    return {
      label: 'Sending your work',
      icon: 'cloud-upload',
      colorRole: 'info',
      message:
        'You can carry on working. Keep Sheave open until it has finished.',
    };
  }
  return {
    label: 'Everything is sent',
    icon: 'cloud-done',
    colorRole: 'success',
    message: 'The office has all of your work.',
  };
}

export function ConnectionCard(): ReactNode {
  const { engine } = useSession();
  const calendar = useCalendar();
  const { label, icon, colorRole, message } = useSyncStatus(
    getConnectionAppearance,
  );
  const { pulledAt, isSyncing } = useSyncStatus((status) => ({
    pulledAt: status.pullState?.pulledAt,
    isSyncing: status.isSyncing,
  }));
  return (
    <Card>
      <View style={styles.titleRow}>
        <IconTile name={icon} colorRole={colorRole} />
        <View style={styles.title}>
          <Text variant="rowTitle">{label}</Text>
          {pulledAt ? (
            <Text variant="caption" color="muted">
              Last synced: {formatDateTime(pulledAt, calendar)}
            </Text>
          ) : null}
        </View>
      </View>
      <Text color="neutral">{message}</Text>
      <Button
        label="Try now"
        icon="refresh"
        isCompact
        isBusy={isSyncing}
        onPress={() => engine.forceSync()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
