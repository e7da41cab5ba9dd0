import { useState, type ReactNode } from 'react';

import { LIFT_TYPE_LABELS } from '@/domain/labels';
import { formatCount } from '@/domain/text';

import {
  BulkMappingButton,
  MappingField,
  type Mapping,
} from './mapping-controls';
import { applyLiftTypeAnswers } from './questions';
import { QuestionLayout } from './step-layout';
import { SuggestionsCard } from './suggestions-card';
import type { StepProps } from './use-import-flow';

export function LiftTypesStep({ flow, upload }: StepProps): ReactNode {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { answers } = flow;
  const liftTypes = applyLiftTypeAnswers(upload.preview, answers);
  const unmappedTypes = liftTypes.filter(({ mapping }) => !mapping);
  const suggestedTypes = unmappedTypes.flatMap(({ suggestion, ...liftType }) =>
    suggestion ? [{ ...liftType, suggestion }] : [],
  );
  const unknownTypes = unmappedTypes.filter(({ suggestion }) => !suggestion);

  function updateMappings(entries: [text: string, mapping: Mapping][]): void {
    flow.setAnswers({
      ...answers,
      liftTypes: { ...answers.liftTypes, ...Object.fromEntries(entries) },
    });
  }

  function submitMappings(): void {
    setIsSubmitted(true);
    if (unmappedTypes.length === 0) flow.submitAnswers(answers);
  }

  return (
    <QuestionLayout
      flow={flow}
      upload={upload}
      title="Match the lift types"
      subtitle={`${liftTypes.length - unmappedTypes.length} of ${liftTypes.length} matched. Choose the closest, or skip what isn't a lift.`}
      validationError={
        isSubmitted && unmappedTypes.length > 0
          ? `Match or skip ${formatCount(unmappedTypes.length, 'more type')}.`
          : undefined
      }
      secondaryButton={
        unknownTypes.length > 1 && (
          <BulkMappingButton
            liftTypes={unknownTypes}
            onChange={(value) =>
              updateMappings(unknownTypes.map(({ text }) => [text, value]))
            }
          />
        )
      }
      onContinue={submitMappings}
    >
      <SuggestionsCard
        suggestions={suggestedTypes.map(({ text, rowCount, suggestion }) => ({
          source: text,
          detail: formatCount(rowCount, 'row'),
          target: LIFT_TYPE_LABELS[suggestion],
        }))}
        onAccept={() =>
          updateMappings(
            suggestedTypes.map(({ text, suggestion }) => [text, suggestion]),
          )
        }
      />
      {liftTypes.map(({ text, rowCount, mapping }) => (
        <MappingField
          key={text}
          label={text}
          isInvalid={isSubmitted && !mapping}
          rowCount={rowCount}
          value={mapping}
          onChange={(value) => updateMappings([[text, value]])}
        />
      ))}
    </QuestionLayout>
  );
}
