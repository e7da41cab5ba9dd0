import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { DefectDetailResponse } from '@/api/generated';
import { FormScreen } from '@/components/form/form-screen';
import { FormTextField } from '@/components/form/form-text-field';
import { QueryScreen } from '@/components/query-content';
import { Banner, TitleBlock } from '@/components/ui';
import { MAX_NOTE_LENGTH } from '@/domain/limits';
import { joinDetails } from '@/domain/text';

import { getDefectTitles } from './defect-display';
import { useDefectDetail, useResolveDefect } from './queries';

const resolutionSchema = z.object({
  note: z
    .string()
    .trim()
    .min(1, 'Say how the defect was resolved.')
    .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters.`),
});

export function ResolveDefectScreen({
  defectId,
}: {
  defectId: string;
}): ReactNode {
  const query = useDefectDetail(defectId);
  return (
    <QueryScreen title="Resolve defect" query={query}>
      {(defect) => <ResolutionForm defect={defect} />}
    </QueryScreen>
  );
}

function ResolutionForm({
  defect,
}: {
  defect: DefectDetailResponse;
}): ReactNode {
  const resolution = useResolveDefect(defect.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(resolutionSchema),
    defaultValues: { note: '' },
  });
  return (
    <FormScreen
      title="Resolve defect"
      submitLabel="Resolve defect"
      isDirty={formState.isDirty}
      request={resolution}
      onSubmit={handleSubmit((values) => resolution.mutate(values))}
    >
      <TitleBlock
        title={getDefectTitles(defect).title}
        subtitle={joinDetails(defect.liftName, defect.buildingName)}
        isTruncated
      />
      <FormTextField
        control={control}
        name="note"
        label="How was it resolved?"
        hint="This is kept with your name and today's date."
        multiline
      />
      {defect.repairJob && (
        <Banner
          icon="build"
          colorRole="info"
          title={`Repair job ${defect.repairJob.jobNumber} stays as it is`}
          detail="Close or delete it if it is no longer needed."
        />
      )}
      {defect.liftOutOfServiceAt !== null && (
        <Banner
          icon="power"
          colorRole="warning"
          title="The lift stays out of service"
          detail="Open the lift to return it to service."
        />
      )}
    </FormScreen>
  );
}
