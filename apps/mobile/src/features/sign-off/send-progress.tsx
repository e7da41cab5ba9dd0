import { useState, type ReactNode } from 'react';

import { SegmentedProgress, Text } from '@/components/ui';
import { describeRows } from '@/features/sync-status/mutation-labels';
import { useOutboxSummary } from '@/features/sync-status/queries';

/** Counts down the job's queued rows. Creating the link is the last step. */
export function SendProgress({ jobId }: { jobId: string }): ReactNode {
  const rows = useOutboxSummary(jobId).pendingGroups.flatMap(
    (group) => group.rows,
  );
  const remainingCount = rows.length + 1;
  const [totalCount, setTotalCount] = useState(remainingCount);
  // A failed upload rejoins the queue after the send has started.
  if (remainingCount > totalCount) setTotalCount(remainingCount);

  return (
    <>
      <Text aria-live="polite" variant="captionStrong" color="neutral">
        {rows.length > 0
          ? `Sending ${describeRows(rows)}…`
          : 'Creating the link…'}
      </Text>
      <SegmentedProgress
        label="Sending progress"
        segments={[{ completedCount: totalCount - remainingCount, totalCount }]}
      />
    </>
  );
}
