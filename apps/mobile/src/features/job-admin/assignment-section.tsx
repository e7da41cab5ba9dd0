import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  ActionRow,
  Badge,
  IconTile,
  Row,
  RowGroup,
  Section,
} from '@/components/ui';
import { formatSchedule } from '@/domain/dates';
import type { JobDetail } from '@/domain/job-detail';
import { describePlan } from '@/domain/plans';
import { useCalendar } from '@/features/session/clock';
import { useUser } from '@/features/users/queries';

import { UNCLOSED_STATUSES } from './job-filters';
import { formatAssignee } from './job-text';
import { useJobs } from './queries';
import { useActivePlan } from './use-active-plan';

/** Shows an admin who has the job, and the plan that it belongs to. */
export function AssignmentSection({
  detail: { job, isAssigned },
}: {
  detail: JobDetail;
}): ReactNode {
  const calendar = useCalendar();
  const plan = useActivePlan(job);
  const isDeactivated = useUser(job.assigneeUid).data?.active === false;
  return (
    <Section title="Assignment">
      <RowGroup>
        <Row
          leading={
            <IconTile
              name="person"
              colorRole={
                job.assigneeUid && !isDeactivated ? 'neutral' : 'warning'
              }
            />
          }
          title={job.assigneeName ?? 'No technician'}
          subtitle={formatSchedule(job.scheduledAt, calendar)}
          trailing={
            isDeactivated && (
              <Badge label="Deactivated" icon="ban" colorRole="warning" />
            )
          }
        />
        {plan && (
          <Row
            leading={<IconTile name="repeat" />}
            title="Maintenance plan"
            subtitle={describePlan(plan)}
            onPress={() => router.navigate(`/admin/plans/${plan.id}`)}
          />
        )}
        {plan && job.status === 'closed' && <NextJobRow planId={plan.id} />}
        {/* The footer holds the assignee's actions, so the admin's action moves here. */}
        {isAssigned && !job.signature && (
          <ActionRow
            title="Reassign or reschedule"
            icon="calendar"
            onPress={() => router.navigate(`/admin/jobs/${job.id}/edit`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function NextJobRow({ planId }: { planId: string }): ReactNode {
  const calendar = useCalendar();
  const query = useJobs({ planId, status: UNCLOSED_STATUSES });
  const job = query.data?.pages[0]?.items[0];
  const icon = <IconTile name="calendar" colorRole="info" />;
  if (!job)
    return (
      <Row
        leading={icon}
        title="Next job"
        subtitle={query.isPending ? 'Loading…' : "Couldn't load its date"}
      />
    );
  return (
    <Row
      leading={icon}
      title={`Next job: ${formatSchedule(job.scheduledAt, calendar)}`}
      subtitle={formatAssignee(job)}
      onPress={() => router.push(`/jobs/${job.id}`)}
    />
  );
}
