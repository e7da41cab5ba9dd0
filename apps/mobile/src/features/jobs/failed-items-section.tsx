import type { ReactNode } from 'react';

import { IconTile, Row, RowGroup, Section } from '@/components/ui';
import type { JobDetail } from '@/domain/job-detail';
import { PhotoThumbnail } from '@/features/photos/photo-thumbnail';

export function FailedItemsSection({
  detail: { job, entries },
}: {
  detail: JobDetail;
}): ReactNode {
  const failedEntries = entries.filter((entry) => entry.grade === 'fail');
  if (failedEntries.length === 0) return null;
  return (
    <Section title="Defects">
      <RowGroup>
        {failedEntries.map(({ itemId, text, note, photos: [photo] }) => (
          <Row
            key={itemId}
            leading={
              photo ? (
                <PhotoThumbnail jobId={job.id} photo={photo} />
              ) : (
                <IconTile name="close" colorRole="danger" />
              )
            }
            title={
              note.trim() || (photo ? 'See the photo' : 'No note or photo yet')
            }
            subtitle={`Failed: ${text}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
