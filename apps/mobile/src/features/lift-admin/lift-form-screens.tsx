import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { LiftResponse } from '@/api/generated';
import { navigateBack } from '@/components/ui';
import { lifts } from '@/db/schema';
import { MissingLiftScreen } from '@/features/lifts/missing-lift-screen';
import { useRecordSnapshot } from '@/features/lifts/record-mutations';
import { useNewRecordId } from '@/hooks/use-new-record-id';

import { LiftForm } from './lift-form';
import { useCreateLift, useUpdateLift } from './queries';

export function NewLiftScreen({
  buildingId,
}: {
  buildingId?: string;
}): ReactNode {
  const id = useNewRecordId();
  const creation = useCreateLift(id);

  function openSavedLift(): void {
    // Lift detail is outside the admin stack, so `replace` would drop that whole stack.
    navigateBack();
    router.push(`/lifts/${id}`);
  }

  return (
    <LiftForm
      title="New lift"
      initialValues={{ buildingId }}
      request={creation}
      onSaved={openSavedLift}
    />
  );
}

export function EditLiftScreen({ liftId }: { liftId: string }): ReactNode {
  const lift = useRecordSnapshot(lifts, liftId);
  return lift ? <EditLiftForm lift={lift} /> : <MissingLiftScreen />;
}

function EditLiftForm({ lift }: { lift: LiftResponse }): ReactNode {
  const update = useUpdateLift(lift);
  return <LiftForm title="Edit lift" initialValues={lift} request={update} />;
}
