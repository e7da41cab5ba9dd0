import type { ReactNode } from 'react';

import { Figure, FigureRow } from '@/components/ui';
import { countGrades } from '@/domain/checklist';
import { formatMinutes, formatTimeOrDate } from '@/domain/dates';
import type { JobDetail } from '@/domain/job-detail';
import { getLabourMinutes, type JobView } from '@/domain/job-view';
import { useCalendar, useNowMs } from '@/features/session/clock';

export function LabourFigure({ job }: { job: JobView }): ReactNode {
  const nowMs = useNowMs();
  return (
    <Figure
      label={job.sheetId ? 'Labour' : 'On site'}
      value={formatMinutes(getLabourMinutes(job, nowMs))}
    />
  );
}

export function FailureFigure({
  label,
  count,
}: {
  label: string;
  count: number;
}): ReactNode {
  return (
    <Figure label={label} value={count} color={count > 0 ? 'danger' : 'text'} />
  );
}

export function JobFigures({
  detail: { job, entries },
}: {
  detail: JobDetail;
}): ReactNode {
  const calendar = useCalendar();
  if (!job.startedAt) return null;
  return (
    <FigureRow>
      <Figure
        label="Started"
        value={formatTimeOrDate(job.startedAt, calendar)}
      />
      <LabourFigure job={job} />
      <FailureFigure label="Defects" count={countGrades(entries).fail} />
    </FigureRow>
  );
}
