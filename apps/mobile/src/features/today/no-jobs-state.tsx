import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, EmptyState } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useHasLifts } from '@/features/lifts/queries';
import { useIsAdmin } from '@/features/session/context';

export function NoJobsState({
  undatedJobCount,
}: {
  undatedJobCount: number;
}): ReactNode {
  const isAdmin = useIsAdmin();
  const hasLifts = useHasLifts();

  function getMessage(): string {
    if (undatedJobCount > 0)
      return `You have ${formatCount(undatedJobCount, 'job')} without a date, under Open.`;
    if (!isAdmin)
      return 'Jobs appear here when the office assigns them to you.';
    return hasLifts
      ? "This list shows your own jobs. Your technicians' jobs are in the Admin tab."
      : 'Start by importing your lifts and inviting your technicians.';
  }

  return (
    <EmptyState icon="today" title="No jobs today." message={getMessage()}>
      {isAdmin && !hasLifts && (
        <Button
          label="Set up your firm"
          variant="primary"
          onPress={() => router.navigate('/admin')}
        />
      )}
    </EmptyState>
  );
}
