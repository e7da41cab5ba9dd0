import { useState, type ReactNode } from 'react';

import { ChipGroup, Header, Screen, Text } from '@/components/ui';
import { LiftSelectionList } from '@/features/lifts/lift-selection-list';
import { useLiftSelection } from '@/features/lifts/use-lift-selection';
import { useCalendar } from '@/features/session/clock';

import type { Label } from './label';
import { MissingPhoneHint } from './missing-phone-hint';
import { countPdfParts, getPdfPart } from './pdf-parts';
import { PrintActions } from './print-actions';

export function LabelSheetsScreen({
  buildingId,
}: {
  buildingId?: string;
}): ReactNode {
  const selection = useLiftSelection(buildingId);
  return (
    <Screen footer={<SheetActions labels={selection.selectedLifts} />}>
      <Header title="Print labels" />
      <LiftSelectionList selection={selection} />
    </Screen>
  );
}

function SheetActions({ labels }: { labels: Label[] }): ReactNode {
  const { today } = useCalendar();
  const [chosenIndex, setChosenIndex] = useState(0);
  const partCount = countPdfParts(labels);
  // Deselecting lifts can remove the chosen part.
  const partIndex = Math.min(chosenIndex, partCount - 1);
  const part = getPdfPart(labels, partIndex, today);
  return (
    <>
      <MissingPhoneHint />
      {partCount > 1 && (
        <ChipGroup
          label="Part to print"
          options={Array.from({ length: partCount }, (_, index) => ({
            value: index,
            label: `Part ${index + 1}`,
          }))}
          value={partIndex}
          onChange={setChosenIndex}
        />
      )}
      <Text
        aria-live="polite"
        variant="captionStrong"
        color="neutral"
        align="center"
      >
        {part.description}
      </Text>
      <PrintActions labels={part.labels} fileName={part.fileName} />
    </>
  );
}
