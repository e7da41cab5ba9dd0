import type { ReactNode } from 'react';

import { Header, Screen, Text } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { LiftSelectionList } from '@/features/lifts/lift-selection-list';
import { useLiftSelection } from '@/features/lifts/use-lift-selection';
import { useCalendar } from '@/features/session/clock';

import { LABELS_PER_PAGE } from './label';
import { PrintActions } from './print-actions';

function describeSheets(labelCount: number): string {
  if (labelCount === 0)
    return `Select lifts. An A4 page holds ${LABELS_PER_PAGE} labels.`;
  const pageCount = Math.ceil(labelCount / LABELS_PER_PAGE);
  return `${formatCount(labelCount, 'label')} on ${formatCount(pageCount, 'page')} of A4`;
}

export function LabelSheetsScreen({
  buildingId,
}: {
  buildingId?: string;
}): ReactNode {
  const selection = useLiftSelection(buildingId);
  const { today } = useCalendar();
  return (
    <Screen
      footer={
        <>
          <Text
            aria-live="polite"
            variant="captionStrong"
            color="neutral"
            align="center"
          >
            {describeSheets(selection.selectedLifts.length)}
          </Text>
          <PrintActions
            labels={selection.selectedLifts}
            fileName={`labels-${today}.pdf`}
          />
        </>
      }
    >
      <Header title="Print labels" />
      <LiftSelectionList selection={selection} />
    </Screen>
  );
}
