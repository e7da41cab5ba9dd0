import type {
  ImportColumn,
  ImportFieldMatch,
  ImportLiftType,
  ImportOptions,
  ImportPreview,
  ImportQuestion,
} from '@/api/generated';

export type Question = 'sheet' | ImportQuestion;

/** Returns the questions that apply to a file, answered or not, in the order of asking. */
export function listQuestions(preview: ImportPreview): Question[] {
  const questions: Question[] = [];
  if (preview.sheetNames.length > 1) questions.push('sheet');
  questions.push('columns');
  if (preview.liftTypes.length > 0) questions.push('lift_types');
  if (preview.ambiguousDate) questions.push('date_order');
  return questions;
}

/**
 * Returns null once the file can be reviewed. Unlike the server's `openQuestions`, this
 * includes the choice of a sheet and the suggestions for optional fields.
 */
export function findOpenQuestion(
  preview: ImportPreview,
  options: ImportOptions,
): Question | null {
  const needsSheet = !options.sheetName || preview.rowCount === 0;
  if (preview.sheetNames.length > 1 && needsSheet) return 'sheet';
  const hasSuggestion = preview.fields.some(
    (match) => match.suggestedColumnIndex !== null,
  );
  if (hasSuggestion && !options.columns) return 'columns';
  return preview.openQuestions[0] ?? null;
}

/** Returns the preview's fields, with the answers that the server has not seen yet. */
export function applyColumnAnswers(
  preview: ImportPreview,
  answers: ImportOptions,
): ImportFieldMatch[] {
  return preview.fields.map((match) => {
    const columnIndex = answers.columns?.[match.field];
    return columnIndex === undefined ? match : { ...match, columnIndex };
  });
}

function isRecognized({ mapping, suggestion }: ImportLiftType): boolean {
  return mapping !== null || suggestion !== null;
}

/**
 * Returns the preview's lift types, with the answers that the server has not seen yet.
 * Those that it did not recognize come first.
 */
export function applyLiftTypeAnswers(
  preview: ImportPreview,
  answers: ImportOptions,
): ImportLiftType[] {
  // The keys are the file's text, which may equal an inherited property's name.
  const mappings = new Map(Object.entries(answers.liftTypes ?? {}));
  const liftTypes = [
    ...preview.liftTypes.filter((liftType) => !isRecognized(liftType)),
    ...preview.liftTypes.filter(isRecognized),
  ];
  return liftTypes.map((liftType) => ({
    ...liftType,
    mapping: mappings.get(liftType.text) ?? liftType.mapping,
  }));
}

export function findColumn(
  preview: ImportPreview,
  columnIndex: number | null,
): ImportColumn | undefined {
  return preview.columns.find((column) => column.index === columnIndex);
}
