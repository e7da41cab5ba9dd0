import type { ReactNode } from 'react';

import { Button, Header, Screen, ScrollContent } from '@/components/ui';
import { formatCode } from '@/domain/codes';
import { useRegenerateCode } from '@/features/lift-admin/queries';
import { MissingLiftScreen } from '@/features/lifts/missing-lift-screen';
import { useLiftDetail } from '@/features/lifts/queries';
import { requestConfirmation } from '@/store/dialog';

import { LabelCard } from './label-card';
import { MissingPhoneHint } from './missing-phone-hint';
import { PrintActions } from './print-actions';

export function LabelScreen({ liftId }: { liftId: string }): ReactNode {
  const detail = useLiftDetail(liftId);
  const regeneration = useRegenerateCode(liftId);
  if (!detail?.building) return <MissingLiftScreen />;
  const { lift, building } = detail;

  async function confirmRegeneration(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Regenerate the code of ${lift.name}?`,
      message:
        'The QR code and the lift ID on the old label stop working. You will need to print and fit a new one.',
      confirmLabel: 'Regenerate',
      isDestructive: true,
    });
    if (isConfirmed) regeneration.mutate();
  }

  // The code on screen is about to stop working while a regeneration is pending.
  const printableLabels = regeneration.isPending ? [] : [{ lift, building }];
  return (
    <Screen
      footer={
        <PrintActions
          labels={printableLabels}
          fileName={`label-${formatCode(lift.shortCode)}.pdf`}
        />
      }
    >
      <Header title="QR label" />
      <ScrollContent>
        <LabelCard lift={lift} building={building} />
        <MissingPhoneHint />
        <Button
          label="Regenerate code"
          icon="refresh"
          variant="destructive"
          isBusy={regeneration.isPending}
          onPress={confirmRegeneration}
        />
      </ScrollContent>
    </Screen>
  );
}
