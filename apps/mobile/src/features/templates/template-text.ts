import type { ChecklistItem } from '@/api/generated';
import { formatCount } from '@/domain/text';

import { groupSections } from './draft';

/** Returns "31 checks in 5 sections". */
export function formatItemCount(items: ChecklistItem[]): string {
  const sectionCount = groupSections(items).length;
  return `${formatCount(items.length, 'check')} in ${formatCount(sectionCount, 'section')}`;
}

export function formatPhotoRule(item: ChecklistItem): string | null {
  return item.requiresPhotoOnFail ? 'Needs a photo if it fails' : null;
}
