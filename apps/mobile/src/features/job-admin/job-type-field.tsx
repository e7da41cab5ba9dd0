import type { ReactNode } from 'react';

import type { JobType } from '@/api/generated';
import { zJobType } from '@/api/generated/zod.gen';
import { ChipGroup, FieldFrame } from '@/components/ui';
import { JOB_TYPE_LABELS } from '@/domain/labels';

const TYPE_OPTIONS = zJobType.options.map((value) => ({
  value,
  label: JOB_TYPE_LABELS[value],
}));

interface JobTypeFieldProps {
  value: JobType;
  onChange: (value: JobType) => void;
}

export function JobTypeField(props: JobTypeFieldProps): ReactNode {
  return (
    <FieldFrame label="Job type">
      <ChipGroup
        label="Job type"
        options={TYPE_OPTIONS}
        shouldWrap
        {...props}
      />
    </FieldFrame>
  );
}
