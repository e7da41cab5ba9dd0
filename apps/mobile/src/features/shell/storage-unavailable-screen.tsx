import type { ReactNode } from 'react';

import { Button, EmptyState, Screen, ScrollContent } from '@/components/ui';
import { useSessionManager } from '@/features/session/context';

export function StorageUnavailableScreen(): ReactNode {
  const manager = useSessionManager();
  return (
    <Screen
      footer={
        <Button
          label="Retry"
          variant="primary"
          onPress={() => manager.restoreSession()}
        />
      }
    >
      <ScrollContent isCentered>
        <EmptyState
          icon="lock-closed"
          colorRole="warning"
          title="Couldn't open your saved work"
          message="Nothing has been deleted. Check that the phone is unlocked and has free space."
        />
      </ScrollContent>
    </Screen>
  );
}
