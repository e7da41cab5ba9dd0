import type { DisplayedResult } from '@/api/generated';

import type { ChecklistEntry } from './checklist';
import { GRADE_LABELS } from './labels';
import { formatCount, joinDetails } from './text';

export interface SheetChange {
  itemId: string;
  text: string;
  before: string;
  after: string;
}

export function getDisplayedResult({
  itemId,
  grade,
  note,
  photos,
}: ChecklistEntry): DisplayedResult {
  return {
    itemId,
    grade,
    note,
    photoIds: photos.map((photo) => photo.id).sort(),
  };
}

function describeResult({
  grade,
  note,
  photoIds = [],
}: DisplayedResult): string {
  return joinDetails(
    GRADE_LABELS[grade],
    note && `"${note}"`,
    photoIds.length > 0 && formatCount(photoIds.length, 'photo'),
  );
}

/** Compares the results that a submission carried with the job's current ones. */
export function listSheetChanges(
  submittedResults: DisplayedResult[],
  entries: ChecklistEntry[],
): SheetChange[] {
  const submittedByItemId = new Map(
    submittedResults.map((result) => [result.itemId, result]),
  );
  return entries.flatMap((entry) => {
    const submitted = submittedByItemId.get(entry.itemId);
    const current = getDisplayedResult(entry);
    if (!submitted || JSON.stringify(submitted) === JSON.stringify(current))
      return [];
    return {
      itemId: entry.itemId,
      text: entry.text,
      before: describeResult(submitted),
      after: describeResult(current),
    };
  });
}
