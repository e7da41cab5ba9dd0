import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, Row, RowGroup, Section, Text } from '@/components/ui';
import type { ChecklistEntry } from '@/domain/checklist';
import type { JobDetail } from '@/domain/job-detail';
import { SEVERITIES } from '@/domain/severity';
import {
  getDefectTitles,
  isLongNote,
  SEVERITY_APPEARANCES,
} from '@/features/defects/defect-display';
import { StatusLine } from '@/features/defects/defect-row';
import {
  PhotoThumbnail,
  THUMBNAIL_SIZE,
} from '@/features/photos/photo-thumbnail';
import { space } from '@/theme';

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
        {failedEntries.map((entry) => (
          <FailedItemRow key={entry.itemId} jobId={job.id} entry={entry} />
        ))}
      </RowGroup>
    </Section>
  );
}

interface FailedItemRowProps {
  jobId: string;
  entry: ChecklistEntry;
}

function FailedItemRow({ jobId, entry }: FailedItemRowProps): ReactNode {
  const [photo] = entry.photos;
  const note =
    entry.note.trim() || (photo ? 'See the photo' : 'No note or photo yet');
  const hasLongNote = isLongNote(note);
  return (
    <>
      <Row
        leading={
          photo ? (
            <PhotoThumbnail jobId={jobId} photo={photo} />
          ) : (
            <IconTile name="close" colorRole="danger" size={THUMBNAIL_SIZE} />
          )
        }
        {...getDefectTitles({
          itemText: entry.text,
          note: hasLongNote ? '' : note,
        })}
      >
        {entry.severity && (
          <StatusLine appearance={SEVERITY_APPEARANCES[entry.severity]} />
        )}
      </Row>
      {hasLongNote && <Text style={styles.longNote}>{note}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  longNote: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
