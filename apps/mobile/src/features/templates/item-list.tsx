import type { ReactNode } from 'react';

import type { ChecklistItem } from '@/api/generated';
import { GroupedList } from '@/components/list/grouped-list';
import { Row } from '@/components/ui';
import { formatCount } from '@/domain/text';

import { groupSections } from './draft';
import { formatPhotoRule } from './template-text';

interface ItemListProps {
  items: ChecklistItem[];
  header: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** The items of a saved version, by section. A version is never empty. */
export function ItemList({ items, ...listProps }: ItemListProps): ReactNode {
  return (
    <GroupedList
      {...listProps}
      groups={groupSections(items).map((section) => ({
        key: section.name,
        title: section.name,
        detail: formatCount(section.items.length, 'check'),
        items: section.items,
      }))}
      getItemKey={(item) => item.itemId}
      renderItem={(item) => (
        <Row title={item.text} subtitle={formatPhotoRule(item)} />
      )}
      emptyState={null}
    />
  );
}
