import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState } from '@/components/ui';
import { useIsAdmin } from '@/features/session/context';

export function NoLiftsState(): ReactNode {
  const isAdmin = useIsAdmin();
  return (
    <EmptyState
      icon="business"
      title="No lifts registered yet."
      message={
        isAdmin
          ? 'Import your spreadsheet, or add a lift.'
          : 'Lifts appear here when an administrator adds them.'
      }
    >
      {isAdmin && (
        <>
          <Button
            label="Import lifts"
            icon="document-attach"
            variant="primary"
            onPress={() => router.navigate('/admin/lifts/import')}
          />
          <Button
            label="Add a lift"
            icon="add"
            onPress={() => router.navigate('/admin/lifts/new')}
          />
        </>
      )}
    </EmptyState>
  );
}
