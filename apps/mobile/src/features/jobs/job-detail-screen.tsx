import type { ReactNode } from 'react';

import {
  BadgeRow,
  Header,
  Screen,
  ScrollContent,
  TextSection,
  TitleBlock,
} from '@/components/ui';
import { formatSchedule } from '@/domain/dates';
import { canEditJob, type JobDetail } from '@/domain/job-detail';
import { isUnstarted } from '@/domain/job-view';
import { JOB_TYPE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';
import { EarlierDefectSections } from '@/features/defects/earlier-defect-sections';
import { RepairSections } from '@/features/defects/repair-sections';
import { AdminJobFooter } from '@/features/job-admin/admin-job-footer';
import { AssignmentSection } from '@/features/job-admin/assignment-section';
import { DeleteJobButton } from '@/features/job-admin/delete-job-button';
import { LiftFlagBadges } from '@/features/lifts/lift-flag-badges';
import { useLiftState } from '@/features/lifts/queries';
import { useCalendar } from '@/features/session/clock';
import { useIsAdmin } from '@/features/session/context';
import { useRefresh } from '@/features/session/use-refresh';
import { SignOffSections } from '@/features/sign-off/sign-off-sections';
import { useOutcome } from '@/features/sign-off/use-outcome';
import { AttentionBanner } from '@/features/sync-status/attention-banner';
import { SyncBadge } from '@/features/sync-status/sync-badge';

import { ChecklistSection } from './checklist-section';
import { FailedItemsSection } from './failed-items-section';
import { InstructionsSection } from './instructions-section';
import { JobBadge } from './job-badge';
import { JobFigures } from './job-figures';
import { JobFooter } from './job-footer';
import { SiteSection } from './site-section';

export function JobDetailScreen({ detail }: { detail: JobDetail }): ReactNode {
  const { job, isAssigned } = detail;
  const calendar = useCalendar();
  const refreshData = useRefresh();
  const isAdmin = useIsAdmin();
  const lift = useLiftState(job.liftId)?.lift;
  const outcome = useOutcome(detail);
  // Before Start, the technician needs the access notes and the contacts first.
  const isSiteFirst = isAssigned && isUnstarted(job);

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
            <JobBadge job={job} />
          </BadgeRow>
          {lift && job.status !== 'closed' && <LiftFlagBadges lift={lift} />}
        </TitleBlock>
        <AttentionBanner queueKey={job.id} />
        <JobFigures detail={detail} />
        {isAdmin && <AssignmentSection detail={detail} />}
        {job.defectId === null ? (
          <InstructionsSection text={job.instructions} />
        ) : (
          <RepairSections
            defectId={job.defectId}
            detail={detail}
            outcome={outcome}
          />
        )}
        {isSiteFirst && <SiteSection job={job} />}
        <SignOffSections detail={detail} />
        <ChecklistSection detail={detail} />
        <FailedItemsSection detail={detail} />
        <EarlierDefectSections
          job={job}
          outcome={outcome}
          canMarkFixed={canEditJob(detail)}
          excludedDefectId={job.defectId}
        />
        <TextSection title="Technician's notes" text={job.technicianNotes} />
        {!isSiteFirst && <SiteSection job={job} />}
        {isAdmin && !job.signature && <DeleteJobButton job={job} />}
      </ScrollContent>
    </Screen>
  );
}
