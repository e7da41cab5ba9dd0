import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { HistoryEntry } from '@/api/generated';
import { Badge, Row, Text } from '@/components/ui';
import { formatDate, getLocalDate } from '@/domain/dates';
import { JOB_TYPE_LABELS } from '@/domain/labels';
import { formatCount, joinDetails } from '@/domain/text';
import { describeFailedItem } from '@/features/defects/defect-display';
import { useCalendar } from '@/features/session/clock';
import { useCurrentUser } from '@/features/session/context';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { timeZone } = useCalendar();
  const user = useCurrentUser();
  const { failedItems } = entry;
  const canOpenJob = user.role === 'admin' || user.uid === entry.assigneeUid;
  return (
    <Row
      title={formatDate(getLocalDate(entry.signedAt, timeZone))}
      subtitle={joinDetails(JOB_TYPE_LABELS[entry.type], entry.technicianName)}
      trailing={
        failedItems.length > 0 ? (
          <Badge
            label={formatCount(failedItems.length, 'defect')}
            icon="close-circle"
            colorRole="danger"
          />
        ) : (
          <Badge
            label="All passed"
            icon="checkmark-circle"
            colorRole="success"
          />
        )
      }
      isTruncated={canOpenJob}
      onPress={
        canOpenJob ? () => router.navigate(`/jobs/${entry.id}`) : undefined
      }
    >
      {failedItems.map(({ itemId, text, note }) => (
        <Text
          key={itemId}
          variant="caption"
          color="neutral"
          numberOfLines={canOpenJob ? 4 : undefined}
        >
          {joinDetails(describeFailedItem(text), note)}
        </Text>
      ))}
    </Row>
  );
}
