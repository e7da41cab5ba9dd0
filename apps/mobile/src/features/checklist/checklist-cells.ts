import {
  getProgress,
  type ChecklistEntry,
  type SectionProgress,
} from '@/domain/checklist';
import { groupBy } from '@/domain/collections';

export type ChecklistCell =
  | ({
      type: 'section';
      key: string;
      section: string;
      isCollapsed: boolean;
    } & SectionProgress)
  | { type: 'item'; key: string; entry: ChecklistEntry };

export function buildCells(
  entries: ChecklistEntry[],
  collapsedSections: string[],
): ChecklistCell[] {
  const cells: ChecklistCell[] = [];
  for (const [section, sectionEntries] of groupBy(
    entries,
    (entry) => entry.section,
  )) {
    const isCollapsed = collapsedSections.includes(section);
    cells.push({
      type: 'section',
      key: `section:${section}`,
      section,
      isCollapsed,
      ...getProgress(sectionEntries),
    });
    if (isCollapsed) continue;
    for (const entry of sectionEntries)
      cells.push({ type: 'item', key: entry.itemId, entry });
  }
  return cells;
}

/** While items remain to grade, returns the complete sections with no failed item. */
export function listSectionsToCollapse(entries: ChecklistEntry[]): string[] {
  if (entries.every(({ grade }) => grade !== 'unset')) return [];
  return [...groupBy(entries, (entry) => entry.section)]
    .filter(([, sectionEntries]) =>
      sectionEntries.every(({ grade }) => grade === 'pass' || grade === 'na'),
    )
    .map(([section]) => section);
}
