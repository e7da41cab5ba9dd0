import { useState, type ReactNode } from 'react';

import { ChoiceRow, RowGroup } from '@/components/ui';

import { QuestionLayout } from './step-layout';
import type { StepProps } from './use-import-flow';

export function SheetStep({ flow, upload }: StepProps): ReactNode {
  const { preview } = upload;
  const [pickedName, setPickedName] = useState<string>();
  const sheetName =
    preview.sheetNames.find((name) => name === pickedName) ?? preview.sheetName;
  const isPreviewedSheet = sheetName === preview.sheetName;
  return (
    <QuestionLayout
      flow={flow}
      upload={upload}
      title="Which sheet lists your lifts?"
      subtitle="If several do, import them one at a time."
      validationError={
        isPreviewedSheet && preview.rowCount === 0
          ? 'This sheet has no lifts. Choose another.'
          : undefined
      }
      // Column indexes and the date order do not carry over to another sheet.
      onContinue={() =>
        flow.submitAnswers(
          isPreviewedSheet ? { ...flow.answers, sheetName } : { sheetName },
        )
      }
    >
      <RowGroup>
        {preview.sheetNames.map((name) => (
          <ChoiceRow
            key={name}
            kind="radio"
            title={name}
            isChecked={name === sheetName}
            onPress={() => setPickedName(name)}
          />
        ))}
      </RowGroup>
    </QuestionLayout>
  );
}
