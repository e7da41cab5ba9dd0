import { useState, type ReactNode } from 'react';

import { hasErrorCode } from '@/api/errors';
import { DateTimeField } from '@/components/form/date-time-field';
import { FormScreen } from '@/components/form/form-screen';
import { Banner, Text } from '@/components/ui';
import { formatDate } from '@/domain/dates';
import type { JobDetail } from '@/domain/job-detail';
import { computeDueDate, describePlan } from '@/domain/plans';
import { FailedItemsSection } from '@/features/jobs/failed-items-section';
import { useLiftDetail } from '@/features/lifts/queries';
import { useCalendar } from '@/features/session/clock';

import { JobTitle } from './job-title';
import { useCloseJob } from './queries';
import { useActivePlan } from './use-active-plan';

export function CloseJobScreen({ detail }: { detail: JobDetail }): ReactNode {
  const { job } = detail;
  const { today } = useCalendar();
  const plan = useActivePlan(job);
  const currentDueDate = useLiftDetail(job.liftId)?.lift.nextDueAt;
  const closure = useCloseJob(job.id);
  const [nextDueAt, setNextDueAt] = useState<string | null>(null);

  return (
    <FormScreen
      title="Close job"
      submitLabel="Confirm and close"
      isDirty={nextDueAt !== null}
      request={closure}
      onSubmit={() => closure.mutate({ nextDueAt })}
    >
      <JobTitle job={job} />
      <Text color="neutral">
        {"Closing moves this job to the lift's history. It cannot be reopened."}
      </Text>
      {job.signature && hasErrorCode(closure.error, 'job_not_signed') && (
        <Banner
          icon="cloud-upload"
          colorRole="warning"
          title="The signature is still on this phone"
          detail="Close the job once it has been sent."
        />
      )}
      {plan ? (
        <Banner
          icon="calendar"
          colorRole="info"
          title={`Next job on ${formatDate(computeDueDate(plan, today))}`}
          detail={describePlan(plan)}
        />
      ) : (
        <DateTimeField
          mode="date"
          label="New due date (optional)"
          placeholder="Leave unchanged"
          hint={`No plan follows this job. The lift ${currentDueDate ? `is due on ${formatDate(currentDueDate)}` : 'has no due date'}.`}
          value={nextDueAt}
          initialValue={currentDueDate ?? today}
          onChange={setNextDueAt}
          onClear={() => setNextDueAt(null)}
        />
      )}
      <FailedItemsSection detail={detail} />
    </FormScreen>
  );
}
