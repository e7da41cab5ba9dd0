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
import type { Defect } from '@/domain/defects';
import { SEVERITY_LABELS } from '@/domain/labels';
import { isMoreSevere } from '@/domain/severity';
import { FixCheckbox } from '@/features/defects/fix-checkbox';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { space, usePalette } from '@/theme';

import { EarlierFinding } from './earlier-finding';
import { GradeSelector } from './grade-selector';
import { SeveritySelector } from './severity-selector';
import { useItemActions } from './use-item-actions';

const PROBLEM_MESSAGES: Record<SubmissionProblem, string> = {
  grade_missing: 'Choose Pass, Fail or N/A.',
  evidence_missing: 'A Fail needs a note or a photo.',
  photo_missing: 'A Fail on this item needs a photo.',
};

interface EditableItemCardProps {
  jobId: string;
  entry: ChecklistEntry;
  /** The defect that another job found on this item. */
  defect: Defect | undefined;
  isDefectFixed: boolean;
  /** Outlines the first item that has no grade. */
  isNext: boolean;
  shouldShowProblem: boolean;
}

export const EditableItemCard = memo(function EditableItemCard({
  jobId,
  entry,
  defect,
  isDefectFixed,
  isNext,
  shouldShowProblem,
}: EditableItemCardProps): ReactNode {
  const palette = usePalette();
  const { itemId, text, grade, severity, note, photos } = entry;
  const { saveChange, saveSelection, saveGrade } = useItemActions({
    jobId,
    itemId,
    defect,
    isDefectFixed,
  });
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [itemId]);
  const isEvidenceVisible =
    isExpanded || grade === 'fail' || note !== '' || photos.length > 0;
  const problem = shouldShowProblem ? findSubmissionProblem(entry) : null;
  const restingBorderColor = isNext ? palette.accent : palette.card;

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
      {defect && <EarlierFinding jobId={jobId} defect={defect} grade={grade} />}
      {problem && (
        <Text role="alert" variant="captionStrong" color="danger">
          {PROBLEM_MESSAGES[problem]}
        </Text>
      )}
      <GradeSelector itemText={text} value={grade} onChange={saveGrade} />
      {severity && (
        <SeveritySelector
          itemText={text}
          value={severity}
          onChange={(newSeverity) => saveSelection({ severity: newSeverity })}
        />
      )}
      {severity &&
        defect &&
        defect.lastJobId !== jobId &&
        isMoreSevere(defect.severity, severity) && (
          <Text
            variant="caption"
            color="neutral"
          >{`The defect stays "${SEVERITY_LABELS[defect.severity]}" until it is fixed.`}</Text>
        )}
      {defect && (grade === 'pass' || grade === 'na') && (
        <FixCheckbox jobId={jobId} defect={defect} isFixed={isDefectFixed} />
      )}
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
