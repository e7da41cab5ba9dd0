import type { ReactNode } from 'react';

import { IconTile, Row, RowGroup, Section } from '@/components/ui';
import { listOutboxRowsOfType } from '@/db/outbox';
import type { JobDetail } from '@/domain/job-detail';
import { listSheetChanges } from '@/domain/sheet-changes';
import { useSession } from '@/features/session/context';
import { useLocalQuery } from '@/hooks/use-local-query';

/** Shows how the job now differs from a sheet that the server refused as outdated. */
export function ChangedItemsSection({
  detail: { job, entries },
}: {
  detail: JobDetail;
}): ReactNode {
  const { database } = useSession();
  const refusedRow = useLocalQuery({
    key: ['outdated-submission', job.id],
    topics: ['work'],
    read: () =>
      listOutboxRowsOfType(database, 'submitJob').find(
        (row) =>
          row.queueKey === job.id && row.refusal?.code === 'job_sheet_outdated',
      ),
  });
  const changes = refusedRow
    ? listSheetChanges(refusedRow.mutation.submission.results, entries)
    : [];
  if (changes.length === 0) return null;
  return (
    <Section title="Changed since the sign-off">
      <RowGroup>
        {changes.map(({ itemId, text, before, after }) => (
          <Row
            key={itemId}
            leading={<IconTile name="swap-horizontal" colorRole="warning" />}
            title={text}
            subtitle={`Was: ${before}\nNow: ${after}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
