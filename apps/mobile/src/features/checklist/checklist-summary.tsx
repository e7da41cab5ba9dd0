import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, Figure, FigureRow, SegmentedProgress } from '@/components/ui';
import {
  countGrades,
  getProgress,
  getSectionProgress,
} from '@/domain/checklist';
import type { JobDetail } from '@/domain/job-detail';
import { FailureFigure, LabourFigure } from '@/features/jobs/job-figures';
import { contentColumn, space } from '@/theme';

export function ChecklistSummary({
  detail: { job, entries },
}: {
  detail: JobDetail;
}): ReactNode {
  const { completedCount, totalCount } = getProgress(entries);
  return (
    <>
      <SegmentedProgress
        label="Checklist progress"
        segments={getSectionProgress(entries)}
      />
      <View style={[contentColumn, styles.figures]}>
        <FigureRow>
          <Figure
            label="Checked"
            value={completedCount}
            suffix={` / ${totalCount}`}
            color="accent"
          />
          <FailureFigure label="Failed" count={countGrades(entries).fail} />
          <LabourFigure job={job} />
        </FigureRow>
        <Divider />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { paddingTop: space.md, gap: space.md },
});
