import type { StatusAppearance } from '@/components/ui';
import { countGrades } from '@/domain/checklist';
import { listUnsafeItemIds } from '@/domain/sheet-outcome';
import { formatCount, joinDetails } from '@/domain/text';
import type { DisplayedSheet } from '@/sync/sign-off-actions';

type SheetContent = Pick<DisplayedSheet, 'entries' | 'outcome'>;

function describeFoundDefects(count: number): string {
  return count > 0
    ? `${formatCount(count, 'defect')} found`
    : 'No defects found';
}

/** Returns the sheet's headline, in the words of the signing page and the PDF. */
export function getOutcomeAppearance({
  entries,
  outcome,
}: SheetContent): StatusAppearance {
  if (outcome.leftInService === null)
    return {
      label: describeFoundDefects(countGrades(entries).fail),
      icon: 'document-text',
      colorRole: 'neutral',
    };
  if (!outcome.leftInService)
    return {
      label: 'The lift is out of service',
      icon: 'power',
      colorRole: 'danger',
    };
  const unsafeCount = listUnsafeItemIds(entries, outcome.openDefects).length;
  if (unsafeCount > 0)
    return {
      label: `The lift is in service with ${formatCount(unsafeCount, 'unsafe defect')}`,
      icon: 'warning',
      colorRole: 'warning',
    };
  return {
    label: 'The lift is in service',
    icon: 'checkmark-circle',
    colorRole: 'success',
  };
}

/** Returns "21 passed · 1 defect found · 1 fixed · 2 still open". */
export function describeResults({
  entries,
  outcome: { fixedDefects, openDefects },
}: SheetContent): string {
  const counts = countGrades(entries);
  const defectCounts = [
    { state: 'found', count: counts.fail },
    { state: 'fixed', count: fixedDefects.length },
    { state: 'still open', count: openDefects.length },
  ];
  return joinDetails(
    `${counts.pass} passed`,
    ...defectCounts
      .filter(({ count }) => count > 0)
      .map(
        ({ state, count }, index) =>
          `${index === 0 ? formatCount(count, 'defect') : count} ${state}`,
      ),
  );
}
