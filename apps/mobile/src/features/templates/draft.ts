// A template as the editor holds it. The server stores one flat list of items.
import { z } from 'zod';

import type { ChecklistItem } from '@/api/generated';
import { groupBy } from '@/domain/collections';
import { createNameSchema } from '@/domain/field-schemas';

/** `name` is unique in a draft, and equals the `section` of each item. */
export interface DraftSection {
  name: string;
  items: ChecklistItem[];
}

export type MoveOffset = -1 | 1;

export function groupSections(items: ChecklistItem[]): DraftSection[] {
  return [...groupBy(items, (item) => item.section)].map(
    ([name, sectionItems]) => ({ name, items: sectionItems }),
  );
}

export function flattenSections(sections: DraftSection[]): ChecklistItem[] {
  return sections.flatMap((section) => section.items);
}

/** An empty section is an error because a flat list would silently drop it. */
export function findSectionsError(sections: DraftSection[]): string | null {
  if (sections.length === 0) return 'Add a section with at least one check.';
  const emptySection = sections.find(({ items }) => items.length === 0);
  return emptySection
    ? `Add a check to “${emptySection.name}”, or remove that section.`
    : null;
}

export const draftSchema = z.object({
  name: createNameSchema('Enter a name for the template.'),
  sections: z.custom<DraftSection[]>().superRefine((sections, context) => {
    const message = findSectionsError(sections);
    if (message) context.addIssue({ code: 'custom', message });
  }),
});

export type TemplateDraft = z.infer<typeof draftSchema>;

function moveElement<Element>(
  elements: Element[],
  index: number,
  offset: MoveOffset,
): Element[] {
  const targetIndex = index + offset;
  if (index < 0 || targetIndex < 0) return elements;
  const reordered = [...elements];
  const movedElements = reordered.splice(index, 1);
  reordered.splice(targetIndex, 0, ...movedElements);
  return reordered;
}

export function addSection(
  sections: DraftSection[],
  name: string,
): DraftSection[] {
  return [...sections, { name, items: [] }];
}

export function renameSection(
  sections: DraftSection[],
  oldName: string,
  name: string,
): DraftSection[] {
  return sections.map((section) =>
    section.name === oldName
      ? {
          name,
          items: section.items.map((item) => ({ ...item, section: name })),
        }
      : section,
  );
}

export function moveSection(
  sections: DraftSection[],
  name: string,
  offset: MoveOffset,
): DraftSection[] {
  const index = sections.findIndex((section) => section.name === name);
  return moveElement(sections, index, offset);
}

export function removeSection(
  sections: DraftSection[],
  name: string,
): DraftSection[] {
  return sections.filter((section) => section.name !== name);
}

/** Replaces the item in place, or appends it if it is new to `item.section`. */
export function upsertItem(
  sections: DraftSection[],
  item: ChecklistItem,
): DraftSection[] {
  const hasSameId = ({ itemId }: ChecklistItem): boolean =>
    itemId === item.itemId;
  return sections.map(({ name, items }) => {
    if (name !== item.section)
      return { name, items: items.filter((other) => !hasSameId(other)) };
    if (!items.some(hasSameId)) return { name, items: [...items, item] };
    return {
      name,
      items: items.map((other) => (hasSameId(other) ? item : other)),
    };
  });
}

/** Moves the item within its section. */
export function moveItem(
  sections: DraftSection[],
  itemId: string,
  offset: MoveOffset,
): DraftSection[] {
  return sections.map(({ name, items }) => {
    const index = items.findIndex((item) => item.itemId === itemId);
    return { name, items: moveElement(items, index, offset) };
  });
}

export function removeItem(
  sections: DraftSection[],
  itemId: string,
): DraftSection[] {
  return sections.map(({ name, items }) => ({
    name,
    items: items.filter((item) => item.itemId !== itemId),
  }));
}

export function createBlankItem(
  itemId: string,
  section: string,
): ChecklistItem {
  return { itemId, section, text: '', requiresPhotoOnFail: false };
}
