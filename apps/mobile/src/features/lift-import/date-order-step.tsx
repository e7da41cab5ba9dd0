import { useState, type ReactNode } from 'react';

import { ChoiceRow, RowGroup } from '@/components/ui';
import { formatDate } from '@/domain/dates';

import { DATE_ORDER_LABELS } from './import-text';
import { QuestionLayout } from './step-layout';
import type { StepProps } from './use-import-flow';

export function DateOrderStep({ flow, upload }: StepProps): ReactNode {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { answers } = flow;
  const { ambiguousDate } = upload.preview;
  if (!ambiguousDate)
    throw new Error('DateOrderStep requires preview.ambiguousDate');
  const choices = [
    { dateOrder: 'day_first', date: ambiguousDate.dayFirstDate },
    { dateOrder: 'month_first', date: ambiguousDate.monthFirstDate },
  ] as const;

  function submitDateOrder(): void {
    setIsSubmitted(true);
    if (answers.dateOrder) flow.submitAnswers(answers);
  }

  return (
    <QuestionLayout
      flow={flow}
      upload={upload}
      title={`Which date is ${ambiguousDate.text}?`}
      subtitle={`It is in row ${ambiguousDate.rowNumber}. Your answer applies to every date that can be read both ways.`}
      validationError={
        isSubmitted && !answers.dateOrder
          ? 'Choose one of the two dates.'
          : undefined
      }
      onContinue={submitDateOrder}
    >
      <RowGroup>
        {choices.map(({ dateOrder, date }) => (
          <ChoiceRow
            key={dateOrder}
            kind="radio"
            title={formatDate(date)}
            subtitle={DATE_ORDER_LABELS[dateOrder]}
            isChecked={dateOrder === answers.dateOrder}
            onPress={() => flow.setAnswers({ ...answers, dateOrder })}
          />
        ))}
      </RowGroup>
    </QuestionLayout>
  );
}
