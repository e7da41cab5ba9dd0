import type { DefectResponse, SheetDefect } from '@/api/generated';

import { compareSeverities } from './severity';

/** A pulled defect, or a sheet's copy of one, which names no photos or jobs. */
export type Defect = SheetDefect & Partial<DefectResponse>;

/** Until the server has given a defect an id, it has the id of its checklist item. */
export function isUnsentDefect(defect: Defect): boolean {
  return defect.id === defect.itemId;
}

export function isFoundOnlyByJob(defect: Defect, jobId: string): boolean {
  return defect.firstJobId === jobId && defect.lastJobId === jobId;
}

/** Returns when a job other than `jobId` found the defect. */
export function getEarlierFindingTime(defect: Defect, jobId: string): string {
  if (defect.lastJobId === jobId) return defect.firstFoundAt;
  return defect.lastFoundAt ?? defect.firstFoundAt;
}

export function includesDefect(defects: Defect[], { id }: Defect): boolean {
  return defects.some((defect) => defect.id === id);
}

/** Sorts by severity, then oldest first. */
export function sortDefects(defects: Defect[]): Defect[] {
  return [...defects].sort(
    (left, right) =>
      compareSeverities(left.severity, right.severity) ||
      Date.parse(left.firstFoundAt) - Date.parse(right.firstFoundAt),
  );
}

export function getSheetDefect(defect: Defect): SheetDefect {
  const { id, itemId, itemText, severity, note, firstFoundAt } = defect;
  return { id, itemId, itemText, severity, note, firstFoundAt };
}
