import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlaceholderRow, RowGroup, Section } from '@/components/ui';
import { includesDefect } from '@/domain/defects';
import { canEditJob, type JobDetail } from '@/domain/job-detail';
import type { DisplayedOutcome } from '@/domain/sheet-outcome';
import { space } from '@/theme';

import { DefectPhotos } from './defect-photos';
import { DefectRow } from './defect-row';
import { FixCheckbox } from './fix-checkbox';
import { useDefectDetail, usePulledDefect } from './queries';

interface RepairDefectSectionProps {
  defectId: string;
  detail: JobDetail;
  outcome: DisplayedOutcome;
}

/** The text and the photos of the defect that a repair job was created for. */
export function RepairDefectSection({
  defectId,
  detail,
  outcome: { fixedDefects, openDefects },
}: RepairDefectSectionProps): ReactNode {
  const { data: serverDefect, error } = useDefectDetail(defectId);
  const pulledDefect = usePulledDefect(defectId);
  const fullDefect = pulledDefect ?? serverDefect;
  const sheetDefect = [...fixedDefects, ...openDefects].find(
    ({ id }) => id === defectId,
  );
  const defect = fullDefect ?? sheetDefect;

  function renderDefect(): ReactNode {
    if (!defect)
      return (
        <PlaceholderRow
          text={error ? 'This defect is no longer open.' : 'Loading…'}
        />
      );
    const isMarked = includesDefect(fixedDefects, defect);
    const isResolved = !pulledDefect && Boolean(serverDefect?.resolvedAt);
    return (
      <View>
        <DefectRow
          defect={{ ...defect, photoIds: [] }}
          isFixed={isMarked || isResolved}
        />
        {fullDefect && fullDefect.photoIds.length > 0 && (
          <View style={styles.photos}>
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
    <Section title="Defect to repair">
      <RowGroup>{renderDefect()}</RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  photos: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
