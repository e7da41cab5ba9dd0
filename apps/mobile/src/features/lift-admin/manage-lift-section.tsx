import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { LiftResponse } from '@/api/generated';
import { DeleteButton } from '@/components/form/delete-button';
import { useMutateAndGoBack } from '@/components/form/use-mutate-and-go-back';
import {
  Button,
  ButtonRow,
  IconTile,
  Row,
  RowGroup,
  Section,
} from '@/components/ui';
import { requestConfirmation } from '@/store/dialog';

import { useDeleteLift, useSetSuspended } from './queries';

export function ManageLiftSection({ lift }: { lift: LiftResponse }): ReactNode {
  const suspension = useSetSuspended(lift.id);
  const deletion = useDeleteLift(lift);
  const deleteLift = useMutateAndGoBack(deletion);

  async function confirmSuspension(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Suspend ${lift.name}?`,
      message:
        'It shows as suspended, never as due or overdue, until you resume it. Its jobs and plans stay as they are.',
      confirmLabel: 'Suspend',
    });
    if (isConfirmed) suspension.mutate(true);
  }

  return (
    <Section title="Manage">
      <RowGroup>
        <Row
          leading={<IconTile name="qr-code" />}
          title="QR label"
          subtitle="Print, share or regenerate"
          onPress={() => router.navigate(`/admin/lifts/${lift.id}/label`)}
        />
        <Row
          leading={<IconTile name="business" />}
          title="Building and contacts"
          onPress={() => router.navigate(`/admin/buildings/${lift.buildingId}`)}
        />
      </RowGroup>
      <ButtonRow>
        {lift.suspendedAt ? (
          <Button
            label="Resume lift"
            icon="play"
            isBusy={suspension.isPending}
            onPress={() => suspension.mutate(false)}
          />
        ) : (
          <Button
            label="Suspend lift"
            icon="ban"
            isBusy={suspension.isPending}
            onPress={confirmSuspension}
          />
        )}
        <DeleteButton
          label="Delete lift"
          recordName={lift.name}
          consequence="It leaves the registry with its maintenance plans, and its label stops working. Signed job sheets are kept."
          isBusy={deletion.isPending}
          onConfirm={deleteLift}
        />
      </ButtonRow>
    </Section>
  );
}
