import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { JobListItem } from '@/api/generated';
import { ChoiceRow, Row, Text } from '@/components/ui';
import { formatTime } from '@/domain/dates';
import { isUnstarted } from '@/domain/job-view';
import { JOB_TYPE_LABELS } from '@/domain/labels';
import { joinDetails } from '@/domain/text';
import { JobBadge } from '@/features/jobs/job-badge';
import { useCalendar } from '@/features/session/clock';

import { formatAssignee } from './job-text';

interface AdminJobRowProps {
  job: JobListItem;
  isSelected: boolean;
  /** Makes the row a checkbox. Without it, the row opens the job. */
  onToggle?: () => void;
}

export function AdminJobRow({
  job,
  isSelected,
  onToggle,
}: AdminJobRowProps): ReactNode {
  const { timeZone } = useCalendar();
  const startsAt = isUnstarted(job) && job.scheduledAt;
  const needsAssignee = !job.assigneeActive && !job.signedAt;
  const content = {
    title: job.liftName,
    subtitle: joinDetails(job.buildingName, JOB_TYPE_LABELS[job.type]),
    isTruncated: true,
    trailing: <JobBadge job={job} />,
    children: (
      <Text
        variant="caption"
        color={needsAssignee ? 'warning' : 'neutral'}
        numberOfLines={2}
      >
        {joinDetails(
          `#${job.jobNumber}`,
          startsAt && formatTime(startsAt, timeZone),
          formatAssignee(job),
        )}
      </Text>
    ),
  };
  return onToggle ? (
    <ChoiceRow
      {...content}
      kind="checkbox"
      isChecked={isSelected}
      onPress={onToggle}
    />
  ) : (
    <Row {...content} onPress={() => router.navigate(`/jobs/${job.id}`)} />
  );
}
