import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { HeaderButtons, IconButton } from '@/components/ui';

export function LiftHeaderActions({ liftId }: { liftId: string }): ReactNode {
  return (
    <HeaderButtons>
      <IconButton
        icon="qr-code-outline"
        label="Show label"
        onPress={() => router.navigate(`/admin/lifts/${liftId}/label`)}
      />
      <IconButton
        icon="create-outline"
        label="Edit lift"
        onPress={() => router.navigate(`/admin/lifts/${liftId}/edit`)}
      />
    </HeaderButtons>
  );
}
