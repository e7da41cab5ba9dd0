import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  Logo,
  Screen,
  ScrollContent,
  SegmentedProgress,
  Text,
} from '@/components/ui';
import {
  useSession,
  useSessionManager,
  useSyncStatus,
} from '@/features/session/context';
import { space } from '@/theme';

/** Shown after a user's first sign-in on this phone, until their data has arrived. */
export function FirstPullScreen(): ReactNode {
  const manager = useSessionManager();
  const session = useSession();
  const { hasFailed, percentage } = useSyncStatus((status) => ({
    hasFailed: status.connection !== 'online' && !status.isSyncing,
    percentage: Math.round(status.pullProgress * 100),
  }));

  return (
    <Screen
      footer={
        <Button
          label="Sign out"
          variant="plain"
          onPress={() => manager.signOut(session)}
        />
      }
    >
      <ScrollContent isCentered>
        {hasFailed ? (
          <EmptyState
            icon="cloud-offline"
            colorRole="warning"
            title="Couldn't download your jobs"
            message="Sheave needs a signal this once. After that it works without one."
          >
            <Button
              label="Retry"
              variant="primary"
              onPress={() => session.engine.forceSync()}
            />
          </EmptyState>
        ) : (
          <View style={styles.progress}>
            <Logo />
            <Text variant="header" align="center">
              Downloading your jobs and lifts
            </Text>
            <SegmentedProgress
              label="Download progress"
              segments={[{ completedCount: percentage, totalCount: 100 }]}
            />
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    width: 280,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.xl,
  },
});
