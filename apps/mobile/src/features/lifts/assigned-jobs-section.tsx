import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  ActionRow,
  Banner,
  PlaceholderRow,
  Row,
  RowGroup,
  Section,
} from '@/components/ui';
import { sortJobs } from '@/domain/agenda';
import { formatSchedule } from '@/domain/dates';
import type { JobSummary } from '@/domain/job-view';
import { JOB_TYPE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';
import { UNCLOSED_STATUSES } from '@/features/job-admin/job-filters';
import { formatAssignee } from '@/features/job-admin/job-text';
import { useJobs } from '@/features/job-admin/queries';
import { JobBadge } from '@/features/jobs/job-badge';
import { useAssignedJobs } from '@/features/jobs/queries';
import { useCalendar } from '@/features/session/clock';
import { useIsAdmin } from '@/features/session/context';

export function AssignedJobsSection({ liftId }: { liftId: string }): ReactNode {
  const isAdmin = useIsAdmin();
  const ownJobs = useAssignedJobs().filter((job) => job.liftId === liftId);
  if (isAdmin) return <UnclosedJobsSection liftId={liftId} ownJobs={ownJobs} />;
  return (
    <Section title="Assigned jobs">
      <RowGroup>
        {ownJobs.length === 0 && (
          <PlaceholderRow text="You have no jobs on this lift." />
        )}
        {sortJobs(ownJobs).map((job) => (
          <LiftJobRow key={job.id} job={job} />
        ))}
      </RowGroup>
    </Section>
  );
}

function UnclosedJobsSection({
  liftId,
  ownJobs,
}: {
  liftId: string;
  ownJobs: JobSummary[];
}): ReactNode {
  const query = useJobs({ liftId, status: UNCLOSED_STATUSES });
  const otherJobsById = new Map(
    query.data?.pages.flatMap((page) => page.items).map((job) => [job.id, job]),
  );
  // The phone's copy of a job includes its unsent changes, so it replaces the server's.
  for (const job of ownJobs) otherJobsById.delete(job.id);
  const jobs = sortJobs([...ownJobs, ...otherJobsById.values()]);

  return (
    <Section title="Jobs">
      {query.isError && (
        <Banner
          icon="cloud-offline"
          colorRole="warning"
          title="Couldn't check other people's jobs. Tap to retry."
          onPress={() => void query.refetch()}
        />
      )}
      <RowGroup>
        {jobs.map((job) => {
          const otherJob = otherJobsById.get(job.id);
          return (
            <LiftJobRow
              key={job.id}
              job={job}
              assigneeLabel={otherJob ? formatAssignee(otherJob) : 'You'}
            />
          );
        })}
        {query.isPending && <PlaceholderRow text="Loading jobs…" />}
        {query.isSuccess && jobs.length === 0 && (
          <PlaceholderRow text="This lift has no jobs to do." />
        )}
        {query.hasNextPage && (
          <ActionRow
            title="Show more jobs"
            icon="chevron-down"
            onPress={query.fetchNextPage}
          />
        )}
        <ActionRow
          title="Add a job"
          icon="add"
          onPress={() => router.navigate(`/admin/jobs/new?liftId=${liftId}`)}
        />
      </RowGroup>
    </Section>
  );
}

function LiftJobRow({
  job,
  assigneeLabel,
}: {
  job: JobSummary;
  assigneeLabel?: string;
}): ReactNode {
  const calendar = useCalendar();
  return (
    <Row
      title={JOB_TYPE_LABELS[job.type]}
      subtitle={joinDetails(
        formatSchedule(job.scheduledAt, calendar),
        assigneeLabel,
      )}
      trailing={<JobBadge job={job} />}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
    />
  );
}
