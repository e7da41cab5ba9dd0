import type { ReactNode } from 'react';

import type { LiftResponse } from '@/api/generated';
import { Button } from '@/components/ui';
import { requestConfirmation } from '@/store/dialog';

import { useReturnToService } from './queries';

export function ReturnToServiceButton({
  lift,
}: {
  lift: LiftResponse;
}): ReactNode {
  const request = useReturnToService(lift.id);

  async function confirmReturn(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Return ${lift.name} to service?`,
      message: lift.hasUnsafeDefect
        ? 'It still has an unsafe defect, which stays open. Your name is recorded with this decision.'
        : 'Your name is recorded with this decision.',
      confirmLabel: 'Return to service',
      isDestructive: lift.hasUnsafeDefect,
    });
    if (isConfirmed) request.mutate();
  }

  return (
    <Button
      label="Return to service"
      icon="power"
      isCompact
      isBusy={request.isPending}
      onPress={confirmReturn}
    />
  );
}
