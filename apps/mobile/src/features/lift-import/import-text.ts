import type {
  DateOrder,
  ImportColumn,
  ImportPreview,
  ImportSummary,
} from '@/api/generated';
import { formatCount, joinDetails } from '@/domain/text';

import type { Question } from './questions';

export const QUESTION_LABELS: Record<Question, string> = {
  sheet: 'Sheet',
  columns: 'Columns',
  lift_types: 'Lift types',
  date_order: 'Dates',
};

export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
};

export function formatColumnName({ header, letter }: ImportColumn): string {
  return header ? `${header} (${letter})` : `Column ${letter}`;
}

export function formatSampleValues({ sampleValues }: ImportColumn): string {
  return joinDetails(...sampleValues) || 'Empty in the first rows';
}

export function describeAnswer(
  preview: ImportPreview,
  question: Question,
): string | null {
  switch (question) {
    case 'sheet':
      return preview.sheetName;
    case 'columns':
      return preview.fields
        .filter((match) => match.columnIndex !== null)
        .map((match) => match.label)
        .join(', ');
    case 'lift_types':
      return joinDetails(
        formatCount(preview.liftTypes.length, 'type'),
        preview.skippedRowCount > 0 &&
          `${formatCount(preview.skippedRowCount, 'row')} skipped`,
      );
    case 'date_order':
      return preview.dateOrder && DATE_ORDER_LABELS[preview.dateOrder];
  }
}

export function countValidRows(summary: ImportSummary): number {
  return summary.rowCount - summary.skippedRowCount - summary.invalidRowCount;
}
