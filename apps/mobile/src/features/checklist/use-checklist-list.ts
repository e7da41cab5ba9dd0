import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';

import type { ChecklistEntry } from '@/domain/checklist';

import {
  buildCells,
  listSectionsToCollapse,
  type ChecklistCell,
} from './checklist-cells';

interface ChecklistList {
  listRef: RefObject<FlashListRef<ChecklistCell> | null>;
  cells: ChecklistCell[];
  toggleSection: (section: string) => void;
  /** Expands the entry's section and scrolls to the entry. */
  revealEntry: (entry: ChecklistEntry) => void;
}

/** Sections never collapse by themselves, which would move rows under the thumb. */
export function useChecklistList(entries: ChecklistEntry[]): ChecklistList {
  const listRef = useRef<FlashListRef<ChecklistCell>>(null);
  const [collapsedSections, setCollapsedSections] = useState(() =>
    listSectionsToCollapse(entries),
  );
  // A new object for each request, so that the same item can be requested twice.
  const [scrollRequest, setScrollRequest] = useState<{ itemId: string } | null>(
    null,
  );
  const cells = buildCells(entries, collapsedSections);

  const scrollToItem = useEffectEvent((itemId: string) => {
    const index = cells.findIndex((cell) => cell.key === itemId);
    void listRef.current?.scrollToIndex({
      index,
      animated: true,
      viewPosition: 0.15,
    });
  });
  useEffect(() => {
    if (scrollRequest) scrollToItem(scrollRequest.itemId);
  }, [scrollRequest]);

  const toggleSection = useCallback((section: string) => {
    setCollapsedSections((sections) =>
      sections.includes(section)
        ? sections.filter((other) => other !== section)
        : [...sections, section],
    );
  }, []);

  function revealEntry({ section, itemId }: ChecklistEntry): void {
    if (collapsedSections.includes(section)) toggleSection(section);
    setScrollRequest({ itemId });
  }

  return { listRef, cells, toggleSection, revealEntry };
}
