import type { ReactNode } from 'react';

import {
  Badge,
  BadgeRow,
  Header,
  Screen,
  ScrollContent,
  TextSection,
  TitleBlock,
} from '@/components/ui';
import { formatSchedule } from '@/domain/dates';
import type { JobDetail } from '@/domain/job-detail';
import { JOB_TYPE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';
import { AdminJobFooter } from '@/features/job-admin/admin-job-footer';
import { AssignmentSection } from '@/features/job-admin/assignment-section';
import { DeleteJobButton } from '@/features/job-admin/delete-job-button';
import { useCalendar } from '@/features/session/clock';
import { useIsAdmin } from '@/features/session/context';
import { useRefresh } from '@/features/session/use-refresh';
import { SignOffSections } from '@/features/sign-off/sign-off-sections';
import { AttentionBanner } from '@/features/sync-status/attention-banner';
import { SyncBadge } from '@/features/sync-status/sync-badge';

import { ChecklistSection } from './checklist-section';
import { FailedItemsSection } from './failed-items-section';
import { JobFigures } from './job-figures';
import { JobFooter } from './job-footer';
import { getJobAppearance } from './job-status';
import { SiteSection } from './site-section';

export function JobDetailScreen({ detail }: { detail: JobDetail }): ReactNode {
  const { job, isAssigned } = detail;
  const calendar = useCalendar();
  const refreshData = useRefresh();
  const isAdmin = useIsAdmin();

  function renderFooter(): ReactNode {
    if (isAssigned && !job.signature) return <JobFooter detail={detail} />;
    return isAdmin && job.status !== 'closed' && <AdminJobFooter job={job} />;
  }

  return (
    <Screen footer={renderFooter()}>
      <Header title={`Job ${job.jobNumber}`} action={<SyncBadge />} />
      <ScrollContent onRefresh={refreshData}>
        <TitleBlock
          label={joinDetails(
            JOB_TYPE_LABELS[job.type],
            formatSchedule(job.scheduledAt, calendar),
          )}
          title={job.liftName}
          subtitle={`${job.buildingName}, ${job.addressText}`}
        >
          <BadgeRow>
            <Badge {...getJobAppearance(job)} />
          </BadgeRow>
        </TitleBlock>
        <AttentionBanner queueKey={job.id} />
        <JobFigures detail={detail} />
        {isAdmin && <AssignmentSection detail={detail} />}
        <TextSection title="From the office" text={job.instructions} />
        <SignOffSections detail={detail} />
        <ChecklistSection detail={detail} />
        <FailedItemsSection detail={detail} />
        <TextSection title="Technician's notes" text={job.technicianNotes} />
        <SiteSection job={job} />
        {isAdmin && !job.signature && <DeleteJobButton job={job} />}
      </ScrollContent>
    </Screen>
  );
}
