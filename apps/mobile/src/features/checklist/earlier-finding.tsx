import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Grade } from '@/api/generated';
import { Text } from '@/components/ui';
import { formatShortDate, getLocalDate } from '@/domain/dates';
import { getEarlierFindingTime, type Defect } from '@/domain/defects';
import { joinDetails } from '@/domain/text';
import { SEVERITY_APPEARANCES } from '@/features/defects/defect-display';
import { useCalendar } from '@/features/session/clock';

interface EarlierFindingProps {
  jobId: string;
  defect: Defect;
  grade: Grade;
}

/** What another visit found on this item. */
export function EarlierFinding({
  jobId,
  defect,
  grade,
}: EarlierFindingProps): ReactNode {
  const { timeZone, today } = useCalendar();
  const date = getLocalDate(getEarlierFindingTime(defect, jobId), timeZone);
  const { label, colorRole } = SEVERITY_APPEARANCES[defect.severity];
  const verb = grade === 'pass' || grade === 'na' ? 'Failed' : 'Also failed';
  // Once this job has reported the defect, the note is this job's own.
  const note = defect.lastJobId === jobId ? '' : defect.note.trim();
  return (
    <View>
      <Text variant="captionStrong" color={colorRole}>
        {joinDetails(`${verb} on ${formatShortDate(date, today)}`, label)}
      </Text>
      {note ? (
        <Text variant="caption" color="neutral" numberOfLines={3}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}
