import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { DefectDetailResponse } from '@/api/generated';
import { RequestError } from '@/components/form/request-error';
import { Button, ButtonRow } from '@/components/ui';

import { useCreateRepairJob } from './queries';

function openJob({ id }: { id: string }): void {
  router.navigate(`/jobs/${id}`);
}

/** An admin's actions on an open defect. */
export function DefectActions({
  defect: { id, repairJob },
}: {
  defect: DefectDetailResponse;
}): ReactNode {
  const creation = useCreateRepairJob(id);
  return (
    <>
      {!repairJob && <RequestError error={creation.error} />}
      <ButtonRow>
        <Button
          label="Resolve"
          icon="checkmark"
          onPress={() => router.navigate(`/admin/defects/${id}/resolve`)}
        />
        {repairJob ? (
          <Button
            label="Open repair job"
            variant="primary"
            onPress={() => openJob(repairJob)}
          />
        ) : (
          <Button
            label="Create repair job"
            variant="primary"
            isBusy={creation.isPending}
            onPress={() => creation.mutate(undefined, { onSuccess: openJob })}
          />
        )}
      </ButtonRow>
    </>
  );
}
