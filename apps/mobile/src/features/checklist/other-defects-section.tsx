import type { ReactNode } from 'react';
import { View } from 'react-native';

import { canEditJob, type JobDetail } from '@/domain/job-detail';
import type { DisplayedOutcome } from '@/domain/sheet-outcome';
import { DefectSection } from '@/features/defects/earlier-defect-sections';
import { contentColumn } from '@/theme';

/** The lift's earlier defects whose items belong to another checklist. */
export function OtherDefectsSection({
  detail,
  outcome,
}: {
  detail: JobDetail;
  outcome: DisplayedOutcome;
}): ReactNode {
  const itemIds = new Set(detail.entries.map((entry) => entry.itemId));
  return (
    <View style={contentColumn}>
      <DefectSection
        title="Defects from other visits"
        defects={outcome.earlierDefects.filter(
          ({ itemId }) => !itemIds.has(itemId),
        )}
        job={detail.job}
        outcome={outcome}
        canMarkFixed={canEditJob(detail)}
      />
    </View>
  );
}
