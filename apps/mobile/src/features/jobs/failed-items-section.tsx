import type { ReactNode } from 'react';

import { IconTile, Row, RowGroup, Section } from '@/components/ui';
import type { JobDetail } from '@/domain/job-detail';
import { SEVERITIES } from '@/domain/severity';
import {
  describeFailedItem,
  SEVERITY_APPEARANCES,
} from '@/features/defects/defect-display';
import { StatusLine } from '@/features/defects/defect-row';
import {
  PhotoThumbnail,
  THUMBNAIL_SIZE,
} from '@/features/photos/photo-thumbnail';

export function FailedItemsSection({
  detail: { job, entries },
}: {
  detail: Pick<JobDetail, 'job' | 'entries'>;
}): ReactNode {
  const failedEntries = SEVERITIES.flatMap((severity) =>
    entries.filter((entry) => entry.severity === severity),
  );
  if (failedEntries.length === 0) return null;
  return (
    <Section title="Found on this visit">
      <RowGroup>
        {failedEntries.map(
          ({ itemId, text, severity, note, photos: [photo] }) => (
            <Row
              key={itemId}
              leading={
                photo ? (
                  <PhotoThumbnail jobId={job.id} photo={photo} />
                ) : (
                  <IconTile
                    name="close"
                    colorRole="danger"
                    size={THUMBNAIL_SIZE}
                  />
                )
              }
              title={
                note.trim() ||
                (photo ? 'See the photo' : 'No note or photo yet')
              }
              subtitle={describeFailedItem(text)}
            >
              {severity && (
                <StatusLine appearance={SEVERITY_APPEARANCES[severity]} />
              )}
            </Row>
          ),
        )}
      </RowGroup>
    </Section>
  );
}
