import { useState, type ReactNode } from 'react';

import type { ImportOptions } from '@/api/generated';
import { SectionLabel } from '@/components/ui';

import { ColumnField } from './column-field';
import { formatColumnName, formatSampleValues } from './import-text';
import { applyColumnAnswers, findColumn } from './questions';
import { QuestionLayout } from './step-layout';
import { SuggestionsCard } from './suggestions-card';
import type { StepProps } from './use-import-flow';

export function ColumnsStep({ flow, upload }: StepProps): ReactNode {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { answers } = flow;
  const { preview } = upload;
  const columns = answers.columns ?? {};
  const matches = applyColumnAnswers(preview, answers);
  const missingLabels = matches
    .filter((match) => match.required && match.columnIndex === null)
    .map((match) => match.label);
  const suggestions = matches.flatMap((match) => {
    const column = findColumn(preview, match.suggestedColumnIndex);
    return column && !(match.field in columns) ? [{ match, column }] : [];
  });

  function updateColumns(changes: ImportOptions['columns']): void {
    // The date order is dropped, because it was answered for the previous columns.
    flow.setAnswers({
      ...answers,
      columns: { ...columns, ...changes },
      dateOrder: null,
    });
  }

  function submitColumns(): void {
    setIsSubmitted(true);
    // `columns` is sent even when empty, which marks the suggestions as declined.
    if (missingLabels.length === 0) flow.submitAnswers({ ...answers, columns });
  }

  function renderFields(isRequired: boolean): ReactNode {
    return matches
      .filter((match) => match.required === isRequired)
      .map((match) => (
        <ColumnField
          key={match.field}
          match={match}
          preview={preview}
          error={
            isSubmitted && missingLabels.includes(match.label)
              ? 'Choose a column.'
              : null
          }
          onChange={(index) => updateColumns({ [match.field]: index })}
        />
      ));
  }

  return (
    <QuestionLayout
      flow={flow}
      upload={upload}
      title="Match the columns"
      subtitle="Check which of your columns fills each field. One column can fill two."
      validationError={
        isSubmitted && missingLabels.length > 0
          ? `Choose a column for ${missingLabels.join(', ')}.`
          : undefined
      }
      onContinue={submitColumns}
    >
      <SuggestionsCard
        suggestions={suggestions.map(({ match, column }) => ({
          source: formatColumnName(column),
          detail: formatSampleValues(column),
          target: match.label,
        }))}
        onAccept={() =>
          updateColumns(
            Object.fromEntries(
              suggestions.map(({ match, column }) => [
                match.field,
                column.index,
              ]),
            ),
          )
        }
      />
      <SectionLabel title="Required" />
      {renderFields(true)}
      <SectionLabel title="Optional" />
      {renderFields(false)}
    </QuestionLayout>
  );
}
