import { useState, type ReactNode } from 'react';

import type { ChecklistItem } from '@/api/generated';
import { GroupedList } from '@/components/list/grouped-list';
import { ActionRow, Button, EmptyState, PlaceholderRow } from '@/components/ui';
import { MAX_TEMPLATE_ITEMS } from '@/domain/limits';
import { useServices } from '@/services/context';

import {
  addSection,
  createBlankItem,
  flattenSections,
  removeItem,
  removeSection,
  renameSection,
  upsertItem,
  type DraftSection,
} from './draft';
import { ItemRow, SectionRow } from './edit-rows';
import { ItemModal } from './item-modal';
import { SectionModal } from './section-modal';

type EditCell =
  | { type: 'section' | 'addItem'; section: DraftSection }
  | { type: 'item'; item: ChecklistItem };

type OpenModal =
  | { type: 'section'; name: string | null }
  | { type: 'item'; item: ChecklistItem; isNew: boolean };

function buildCells(section: DraftSection): EditCell[] {
  return [
    { type: 'section', section },
    ...section.items.map((item): EditCell => ({ type: 'item', item })),
    { type: 'addItem', section },
  ];
}

function getCellKey(cell: EditCell): string {
  return cell.type === 'item'
    ? cell.item.itemId
    : `${cell.type}:${cell.section.name}`;
}

interface EditListProps {
  sections: DraftSection[];
  onChange: (sections: DraftSection[]) => void;
  header: ReactNode;
}

/** A card for each section, in which sections and items are added, edited and removed. */
export function EditList({
  sections,
  onChange,
  header,
}: EditListProps): ReactNode {
  const { createId } = useServices();
  const [modal, setModal] = useState<OpenModal | null>(null);
  const sectionNames = sections.map((section) => section.name);
  const remainingCount = MAX_TEMPLATE_ITEMS - flattenSections(sections).length;

  function openNewItem(section: string): void {
    const item = createBlankItem(createId(), section);
    setModal({ type: 'item', item, isNew: true });
  }

  function renderCell(cell: EditCell): ReactNode {
    if (cell.type === 'item')
      return (
        <ItemRow
          item={cell.item}
          onEdit={() =>
            setModal({ type: 'item', item: cell.item, isNew: false })
          }
          onRemove={() => onChange(removeItem(sections, cell.item.itemId))}
        />
      );
    const { name } = cell.section;
    if (cell.type === 'section')
      return (
        <SectionRow
          section={cell.section}
          onEdit={() => setModal({ type: 'section', name })}
          onRemove={() => onChange(removeSection(sections, name))}
        />
      );
    return remainingCount > 0 ? (
      <ActionRow
        title="Add check"
        icon="add"
        onPress={() => openNewItem(name)}
      />
    ) : (
      <PlaceholderRow
        text={`A template holds at most ${MAX_TEMPLATE_ITEMS} checks.`}
      />
    );
  }

  return (
    <>
      <GroupedList
        groups={sections.map((section) => ({
          key: section.name,
          items: buildCells(section),
        }))}
        getItemKey={getCellKey}
        renderItem={renderCell}
        header={header}
        footer={
          <Button
            label="Add section"
            icon="add"
            onPress={() => setModal({ type: 'section', name: null })}
          />
        }
        emptyState={
          <EmptyState
            icon="list"
            title="No checks yet."
            message="Start with a section, such as Machine room, Car or Pit."
          />
        }
      />
      {modal?.type === 'section' && (
        <SectionModal
          name={modal.name}
          otherNames={sectionNames.filter((name) => name !== modal.name)}
          onApply={(name) =>
            onChange(
              modal.name === null
                ? addSection(sections, name)
                : renameSection(sections, modal.name, name),
            )
          }
          onClose={() => setModal(null)}
        />
      )}
      {modal?.type === 'item' && (
        <ItemModal
          title={modal.isNew ? 'New check' : 'Edit check'}
          item={modal.item}
          sectionNames={sectionNames}
          canAddAnother={modal.isNew && remainingCount > 1}
          onApply={(item) => onChange(upsertItem(sections, item))}
          onClose={() => setModal(null)}
        />
      )}
    </>
  );
}
