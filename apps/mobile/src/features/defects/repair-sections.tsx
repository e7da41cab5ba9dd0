import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceholderRow, RowGroup, Section, Text } from '@/components/ui';
import { includesDefect } from '@/domain/defects';
import { canEditJob, type JobDetail } from '@/domain/job-detail';
import type { DisplayedOutcome } from '@/domain/sheet-outcome';
import { InstructionsSection } from '@/features/jobs/instructions-section';
import { space } from '@/theme';

import { isLongNote } from './defect-display';
import { DefectPhotos } from './defect-photos';
import { DefectRow } from './defect-row';
import { FixCheckbox } from './fix-checkbox';
import { useDefectDetail, usePulledDefect } from './queries';
import { removeDefectText } from './repair-instructions';

interface RepairSectionsProps {
  defectId: string;
  detail: JobDetail;
  outcome: DisplayedOutcome;
}

/** The defect that a repair job was created for, and what the office adds to it. */
export function RepairSections({
  defectId,
  detail,
  outcome: { fixedDefects, openDefects },
}: RepairSectionsProps): ReactNode {
  const { data: serverDefect, error } = useDefectDetail(defectId);
  const pulledDefect = usePulledDefect(defectId);
  const fullDefect = pulledDefect ?? serverDefect;
  const sheetDefect = [...fixedDefects, ...openDefects].find(
    ({ id }) => id === defectId,
  );
  const defect = fullDefect ?? sheetDefect;
  const { instructions } = detail.job;

  function renderDefect(): ReactNode {
    if (!defect)
      return (
        <PlaceholderRow
          text={error ? 'This defect is no longer open.' : 'Loading…'}
        />
      );
    const isMarked = includesDefect(fixedDefects, defect);
    const isResolved = !pulledDefect && Boolean(serverDefect?.resolvedAt);
    const hasLongNote = isLongNote(defect.note);
    return (
      <View>
        <DefectRow
          defect={{
            ...defect,
            note: hasLongNote ? '' : defect.note,
            photoIds: [],
          }}
          isFixed={isMarked || isResolved}
          canTruncate={false}
        />
        {hasLongNote && <Text style={styles.inset}>{defect.note}</Text>}
        {fullDefect && fullDefect.photoIds.length > 0 && (
          <View style={styles.inset}>
            <DefectPhotos
              jobId={fullDefect.lastJobId}
              photoIds={fullDefect.photoIds}
            />
          </View>
        )}
        {sheetDefect && canEditJob(detail) && (
          <FixCheckbox
            jobId={detail.job.id}
            defect={sheetDefect}
            isFixed={isMarked}
            isInset
          />
        )}
      </View>
    );
  }

  return (
    <>
      <Section title="Defect to repair">
        <RowGroup>{renderDefect()}</RowGroup>
      </Section>
      <InstructionsSection
        text={defect ? removeDefectText(instructions, defect) : instructions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
