import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { BadgeRow, Row, Text } from '@/components/ui';
import { getJobTimestamp } from '@/domain/agenda';
import { formatTime, formatTimeOrDate } from '@/domain/dates';
import { isAwaitingSignOff, type JobSummary } from '@/domain/job-view';
import { JOB_TYPE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';
import { JobBadge } from '@/features/jobs/job-badge';
import { useCalendar } from '@/features/session/clock';

const MAX_INLINE_BADGE_FONT_SCALE = 1.2;

interface JobRowProps {
  job: JobSummary;
  /** Shows the time even if the job is not today's, because the list names the day. */
  isGroupedByDay?: boolean;
  onPress?: () => void;
}

export function JobRow({
  job,
  isGroupedByDay,
  onPress = () => router.navigate(`/jobs/${job.id}`),
}: JobRowProps): ReactNode {
  const calendar = useCalendar();
  const { fontScale } = useWindowDimensions();
  const timestamp = getJobTimestamp(job);
  const timeLabel =
    timestamp &&
    (isGroupedByDay
      ? formatTime(timestamp, calendar.timeZone)
      : formatTimeOrDate(timestamp, calendar));
  const badge = <JobBadge job={job} />;
  // A sign-off label, or any label in large text, leaves the title too little width.
  const isBadgeBelow =
    isAwaitingSignOff(job) || fontScale > MAX_INLINE_BADGE_FONT_SCALE;
  return (
    <Row
      leading={
        timeLabel ? (
          <Text
            variant="bodyStrong"
            color="neutral"
            maxFontSizeMultiplier={1.2}
            style={styles.time}
          >
            {timeLabel}
          </Text>
        ) : null
      }
      title={job.liftName}
      subtitle={joinDetails(job.buildingName, JOB_TYPE_LABELS[job.type])}
      trailing={isBadgeBelow ? null : badge}
      isTruncated
      onPress={onPress}
    >
      {isBadgeBelow && <BadgeRow>{badge}</BadgeRow>}
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 44, maxWidth: 60, flexShrink: 0 },
});
