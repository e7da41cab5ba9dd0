import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList } from '@/components/list/grouped-list';
import { IconButton, Row, Text } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { useServices } from '@/services/context';
import { space } from '@/theme';

import {
  moveItem,
  moveSection,
  type DraftSection,
  type MoveOffset,
} from './draft';

interface DraftOrderListProps {
  sections: DraftSection[];
  onChange: (sections: DraftSection[]) => void;
}

export function ItemOrderList({
  sections,
  onChange,
}: DraftOrderListProps): ReactNode {
  return (
    <OrderList
      hint="To move a check to another section, open it under Edit."
      groups={sections.map(({ name, items }) => ({
        title: name,
        entries: items.map((item) => ({ key: item.itemId, title: item.text })),
      }))}
      onMove={(itemId, offset) => onChange(moveItem(sections, itemId, offset))}
    />
  );
}

export function SectionOrderList({
  sections,
  onChange,
}: DraftOrderListProps): ReactNode {
  const entries = sections.map(({ name, items }) => ({
    key: name,
    title: name,
    subtitle: formatCount(items.length, 'check'),
  }));
  return (
    <OrderList
      hint="Put them in the order that a technician walks the site."
      groups={[{ title: 'Sections', entries }]}
      onMove={(name, offset) => onChange(moveSection(sections, name, offset))}
    />
  );
}

interface OrderEntry {
  key: string;
  title: string;
  subtitle?: string;
}

interface OrderListProps {
  hint: string;
  groups: { title: string; entries: OrderEntry[] }[];
  onMove: (key: string, offset: MoveOffset) => void;
}

function OrderList({ hint, groups, onMove }: OrderListProps): ReactNode {
  const { playHaptic } = useServices();
  const [movedKey, setMovedKey] = useState<string | null>(null);

  function moveEntry(key: string, offset: MoveOffset): void {
    playHaptic('selection');
    setMovedKey(key);
    onMove(key, offset);
  }

  return (
    <GroupedList
      groups={groups.map(({ title, entries }) => ({
        key: title,
        title,
        items: entries.map((entry, index) => ({
          ...entry,
          isFirst: index === 0,
          isLast: index === entries.length - 1,
        })),
      }))}
      getItemKey={(entry) => `entry:${entry.key}`}
      renderItem={({ key, title, subtitle, isFirst, isLast }) => (
        <Row
          title={title}
          titleColor={key === movedKey ? 'accent' : 'text'}
          subtitle={subtitle}
          trailing={
            <View style={styles.buttons}>
              <IconButton
                icon="arrow-up"
                label={`Move up: ${title}`}
                fill="control"
                isDisabled={isFirst}
                onPress={() => moveEntry(key, -1)}
              />
              <IconButton
                icon="arrow-down"
                label={`Move down: ${title}`}
                fill="control"
                isDisabled={isLast}
                onPress={() => moveEntry(key, 1)}
              />
            </View>
          }
        />
      )}
      header={
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      }
      emptyState={null}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
});
