import type { ReactNode } from 'react';

import { ColumnsStep } from './columns-step';
import { DateOrderStep } from './date-order-step';
import { FileStep } from './file-step';
import { LiftTypesStep } from './lift-types-step';
import { ProgressStep, SummaryStep } from './result-steps';
import { ReviewStep } from './review-step';
import { SheetStep } from './sheet-step';
import { useImportFlow } from './use-import-flow';

const QUESTION_STEPS = {
  sheet: SheetStep,
  columns: ColumnsStep,
  lift_types: LiftTypesStep,
  date_order: DateOrderStep,
};

export function ImportScreen(): ReactNode {
  const flow = useImportFlow();
  const { upload, question, summary } = flow;
  if (!upload) return <FileStep flow={flow} />;
  if (summary)
    return <SummaryStep summary={summary} preview={upload.preview} />;
  if (flow.isImporting) return <ProgressStep preview={upload.preview} />;
  const Step = question ? QUESTION_STEPS[question] : ReviewStep;
  return <Step flow={flow} upload={upload} />;
}
