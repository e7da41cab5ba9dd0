import type { ReactNode } from 'react';

import { DateTimeField } from '@/components/form/date-time-field';
import { Banner, Text } from '@/components/ui';
import { getLocalDate } from '@/domain/dates';
import { isAwaitingSignOff, type JobSummary } from '@/domain/job-view';
import { formatCount } from '@/domain/text';
import { useCalendar } from '@/features/session/clock';

import type { BulkAction } from './bulk-actions';
import type { BulkChange } from './bulk-requests';
import { TechnicianPickerField } from './technician-picker-field';

interface BulkChangeFieldsProps {
  action: BulkAction;
  jobs: JobSummary[];
  /** Null until the action's field has a value. */
  change: BulkChange | null;
  onChange: (change: BulkChange) => void;
}

export function BulkChangeFields({
  action,
  jobs,
  change,
  onChange,
}: BulkChangeFieldsProps): ReactNode {
  const { today, timeZone } = useCalendar();
  if (action === 'close')
    return (
      <Text color="neutral">
        Closed jobs cannot be reopened. Each maintenance plan schedules its next
        job.
      </Text>
    );
  if (action === 'reschedule')
    return (
      <DateTimeField
        mode="date"
        label="New date"
        placeholder="Choose a date"
        hint="Each job keeps its technician and its time of day."
        value={change?.action === action ? change.date : null}
        initialValue={today}
        onChange={(date) => onChange({ action, date, timeZone })}
      />
    );

  const assigneeUid = change?.action === action ? change.assigneeUid : null;
  const [firstDate, ...otherDates] = new Set(
    jobs.map(
      (job) => job.scheduledAt && getLocalDate(job.scheduledAt, timeZone),
    ),
  );
  return (
    <>
      <TechnicianPickerField
        label="Technician"
        assigneeUid={assigneeUid}
        date={otherDates.length === 0 ? firstDate : null}
        onChange={(uid) => onChange({ action, assigneeUid: uid })}
      />
      <ReassignmentBanner
        jobs={jobs.filter(
          (job) => job.assigneeUid && job.assigneeUid !== assigneeUid,
        )}
      />
    </>
  );
}

function ReassignmentBanner({ jobs }: { jobs: JobSummary[] }): ReactNode {
  if (jobs.length === 0) return null;
  const warning =
    'The work may already be done on a phone with no signal. It stays on that phone until you assign the job back.';
  return (
    <Banner
      icon="warning"
      colorRole="warning"
      title={`${formatCount(jobs.length, 'job already has', 'jobs already have')} a technician`}
      detail={
        jobs.some(isAwaitingSignOff)
          ? `${warning} Submitted job sheets can no longer be signed.`
          : warning
      }
    />
  );
}
