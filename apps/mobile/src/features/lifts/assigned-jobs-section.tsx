import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge, PlaceholderRow, Row, RowGroup, Section } from '@/components/ui';
import { sortJobs } from '@/domain/agenda';
import { formatSchedule } from '@/domain/dates';
import { JOB_TYPE_LABELS } from '@/domain/labels';
import { getJobAppearance } from '@/features/jobs/job-status';
import { useAssignedJobs } from '@/features/jobs/queries';
import { useCalendar } from '@/features/session/clock';

export function AssignedJobsSection({ liftId }: { liftId: string }): ReactNode {
  const calendar = useCalendar();
  const jobs = sortJobs(
    useAssignedJobs().filter((job) => job.liftId === liftId),
  );
  return (
    <Section title="Assigned jobs">
      <RowGroup>
        {jobs.length === 0 && (
          <PlaceholderRow text="You have no jobs on this lift." />
        )}
        {jobs.map((job) => (
          <Row
            key={job.id}
            title={JOB_TYPE_LABELS[job.type]}
            subtitle={formatSchedule(job.scheduledAt, calendar)}
            trailing={<Badge {...getJobAppearance(job)} />}
            onPress={() => router.navigate(`/jobs/${job.id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
