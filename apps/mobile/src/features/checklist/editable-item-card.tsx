import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AutosaveField } from '@/components/form/autosave-field';
import { Card, IconButton, Text } from '@/components/ui';
import {
  findSubmissionProblem,
  type ChecklistEntry,
  type SubmissionProblem,
} from '@/domain/checklist';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { useServices } from '@/services/context';
import { saveResult, type ResultChange } from '@/sync/job-actions';
import { space, usePalette } from '@/theme';

import { GradeSelector } from './grade-selector';

const PROBLEM_MESSAGES: Record<SubmissionProblem, string> = {
  grade_missing: 'Choose Pass, Fail or N/A.',
  evidence_missing: 'A Fail needs a note or a photo.',
  photo_missing: 'A Fail on this item needs a photo.',
};

interface EditableItemCardProps {
  jobId: string;
  entry: ChecklistEntry;
  /** Outlines the first item that has no grade. */
  isNext: boolean;
  shouldShowProblem: boolean;
}

export const EditableItemCard = memo(function EditableItemCard({
  jobId,
  entry,
  isNext,
  shouldShowProblem,
}: EditableItemCardProps): ReactNode {
  const { engine } = useSession();
  const { playHaptic } = useServices();
  const palette = usePalette();
  const { itemId, text, grade, note, photos } = entry;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [itemId]);
  const isEvidenceVisible =
    isExpanded || grade === 'fail' || note !== '' || photos.length > 0;
  const problem = shouldShowProblem ? findSubmissionProblem(entry) : null;
  const restingBorderColor = isNext ? palette.accent : palette.card;

  function saveChange(change: ResultChange): boolean {
    return attemptLocalWrite(() => saveResult(engine, jobId, itemId, change));
  }

  return (
    <Card
      style={[
        styles.card,
        { borderColor: problem ? palette.danger : restingBorderColor },
      ]}
    >
      <View style={styles.titleRow}>
        <Text variant="rowTitle" style={styles.title}>
          {text}
        </Text>
        {!isEvidenceVisible && (
          <View style={styles.noteButton}>
            <IconButton
              icon="create-outline"
              color="muted"
              label={`Add a note or photo: ${text}`}
              onPress={() => setIsExpanded(true)}
            />
          </View>
        )}
      </View>
      {problem && (
        <Text role="alert" variant="captionStrong" color="danger">
          {PROBLEM_MESSAGES[problem]}
        </Text>
      )}
      <GradeSelector
        itemText={text}
        value={grade}
        onChange={(newGrade) =>
          playHaptic(saveChange({ grade: newGrade }) ? 'selection' : 'error')
        }
      />
      {isEvidenceVisible && (
        <>
          <AutosaveField
            key={itemId}
            label={`Note: ${text}`}
            isLabelHidden
            placeholder={grade === 'fail' ? 'What is wrong?' : 'Add a note'}
            multiline
            value={note}
            onSave={(newNote) => {
              // Keeps the field open when its last character is deleted.
              setIsExpanded(true, true);
              return saveChange({ note: newNote });
            }}
          />
          <PhotoStrip jobId={jobId} entry={entry} isEditable />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md - 1, gap: space.sm, borderWidth: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingBottom: 2,
  },
  title: { flex: 1 },
  // The touch target overlaps the card's padding instead of making the row taller.
  noteButton: {
    marginTop: -14,
    marginBottom: -space.md,
    marginRight: -space.md,
  },
});
