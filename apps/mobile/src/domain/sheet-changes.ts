import type { DisplayedResult } from '@/api/generated';

import type { ChecklistEntry } from './checklist';
import { GRADE_LABELS, SEVERITY_LABELS } from './labels';
import { getSeverity } from './severity';
import { formatCount, joinDetails } from './text';

interface SheetChange {
  itemId: string;
  text: string;
  before: string;
  after: string;
}

export function getDisplayedResult({
  itemId,
  grade,
  severity,
  note,
  photos,
}: ChecklistEntry): DisplayedResult {
  return {
    itemId,
    grade,
    severity,
    note,
    photoIds: photos.map((photo) => photo.id).sort(),
  };
}

function describeResult({
  grade,
  severity,
  note,
  photoIds = [],
}: DisplayedResult): string {
  return joinDetails(
    GRADE_LABELS[grade],
    severity && SEVERITY_LABELS[severity],
    note && `"${note}"`,
    photoIds.length > 0 && formatCount(photoIds.length, 'photo'),
  );
}

function isSameResult(left: DisplayedResult, right: DisplayedResult): boolean {
  return (
    left.grade === right.grade &&
    getSeverity(left) === getSeverity(right) &&
    left.note === right.note &&
    left.photoIds?.join() === right.photoIds?.join()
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
    if (!submitted || isSameResult(submitted, current)) return [];
    return {
      itemId: entry.itemId,
      text: entry.text,
      before: describeResult(submitted),
      after: describeResult(current),
    };
  });
}
