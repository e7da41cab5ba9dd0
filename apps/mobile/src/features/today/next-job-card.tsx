import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  Icon,
  SegmentedProgress,
  Text,
  TitleBlock,
  Touchable,
} from '@/components/ui';
import { formatProgress, getSectionProgress } from '@/domain/checklist';
import { formatDateTime, formatTimeOrDate } from '@/domain/dates';
import type { JobDetail } from '@/domain/job-detail';
import { JOB_TYPE_LABELS } from '@/domain/labels';
import { formatCount, joinDetails } from '@/domain/text';
import { JobBadge } from '@/features/jobs/job-badge';
import { useLocalJobDetail } from '@/features/jobs/queries';
import { useJobNavigation } from '@/features/jobs/use-job-navigation';
import { LiftFlagBadges } from '@/features/lifts/lift-flag-badges';
import { useLiftState } from '@/features/lifts/queries';
import { useCalendar } from '@/features/session/clock';
import { minHeights, space } from '@/theme';

/** Starts or continues a job in one tap. */
export function NextJobCard({ jobId }: { jobId: string }): ReactNode {
  const detail = useLocalJobDetail(jobId);
  return detail && <NextJobContent detail={detail} />;
}

function NextJobContent({ detail }: { detail: JobDetail }): ReactNode {
  const { job, entries } = detail;
  const calendar = useCalendar();
  const { beginWork } = useJobNavigation(detail);
  const liftState = useLiftState(job.liftId);
  const defectCount = liftState?.openDefects.length ?? 0;
  const buttonLabel = job.startedAt
    ? `Continue · ${formatProgress(entries)} checked`
    : `Start · ${formatCount(entries.length, 'check')}`;

  return (
    <Card>
      <View style={styles.statusLine}>
        <JobBadge job={job} />
        <Text variant="caption" color="muted">
          {job.startedAt
            ? `Started ${formatTimeOrDate(job.startedAt, calendar)}`
            : job.scheduledAt && formatDateTime(job.scheduledAt, calendar)}
        </Text>
      </View>
      <TitleBlock
        title={job.liftName}
        subtitle={joinDetails(
          job.buildingName,
          JOB_TYPE_LABELS[job.type],
          defectCount > 0 && formatCount(defectCount, 'open defect'),
        )}
        isTruncated
      />
      {!job.startedAt && <AddressLink job={job} />}
      {liftState && <LiftFlagBadges lift={liftState.lift} />}
      {job.instructions ? (
        <Text variant="caption" color="neutral" numberOfLines={3}>
          From the office: {job.instructions}
        </Text>
      ) : null}
      {job.startedAt ? (
        <SegmentedProgress
          label="Checklist progress"
          segments={getSectionProgress(entries)}
        />
      ) : null}
      <Button label={buttonLabel} variant="primary" onPress={beginWork} />
    </Card>
  );
}

/** Opens Job detail, which has the access notes, without starting the job. */
function AddressLink({ job }: Pick<JobDetail, 'job'>): ReactNode {
  return (
    <Touchable
      aria-label={`Job details: ${job.addressText}`}
      onPress={() => router.navigate(`/jobs/${job.id}`)}
      style={styles.addressLink}
    >
      <Icon name="location" size={18} color="muted" />
      <Text color="neutral" numberOfLines={2} style={styles.address}>
        {job.addressText}
      </Text>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The touch target overlaps the gap above it instead of making the card taller.
  addressLink: {
    minHeight: minHeights.target,
    marginTop: -space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  address: { flex: 1 },
  statusLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
