import type { ChecklistItem, Grade, Severity } from '@/api/generated';

import { groupBy } from './collections';
import type { JobPhoto, JobView } from './job-view';
import { getSeverity } from './severity';

/** A template item with everything that the technician has recorded for it. */
export interface ChecklistEntry extends ChecklistItem {
  grade: Grade;
  severity: Severity | null;
  note: string;
  photos: JobPhoto[];
}

export interface SectionProgress {
  completedCount: number;
  totalCount: number;
}

export type SubmissionProblem =
  'grade_missing' | 'evidence_missing' | 'photo_missing';

export function buildChecklist(
  items: ChecklistItem[],
  job: JobView,
): ChecklistEntry[] {
  const photosByItemId = groupBy(job.photos, (photo) => photo.itemId);
  return items.map((item) => {
    const result = job.resultsByItemId[item.itemId];
    return {
      ...item,
      grade: result?.grade ?? 'unset',
      severity: result ? getSeverity(result) : null,
      note: result?.note ?? '',
      photos: photosByItemId.get(item.itemId) ?? [],
    };
  });
}

export function countGrades(entries: ChecklistEntry[]): Record<Grade, number> {
  const counts = { pass: 0, fail: 0, na: 0, unset: 0 };
  for (const entry of entries) counts[entry.grade] += 1;
  return counts;
}

export function getProgress(entries: ChecklistEntry[]): SectionProgress {
  return {
    completedCount: entries.length - countGrades(entries).unset,
    totalCount: entries.length,
  };
}

export function getSectionProgress(
  entries: ChecklistEntry[],
): SectionProgress[] {
  return [...groupBy(entries, (entry) => entry.section).values()].map(
    getProgress,
  );
}

export function findSubmissionProblem(
  entry: ChecklistEntry,
): SubmissionProblem | null {
  if (entry.grade === 'unset') return 'grade_missing';
  if (entry.grade !== 'fail' || entry.photos.length > 0) return null;
  if (entry.requiresPhotoOnFail) return 'photo_missing';
  return entry.note.trim() ? null : 'evidence_missing';
}

export function canSubmit(entries: ChecklistEntry[]): boolean {
  return entries.every((entry) => findSubmissionProblem(entry) === null);
}

/** Returns "15 of 24". */
export function formatProgress(entries: ChecklistEntry[]): string {
  const { completedCount, totalCount } = getProgress(entries);
  return `${completedCount} of ${totalCount}`;
}
