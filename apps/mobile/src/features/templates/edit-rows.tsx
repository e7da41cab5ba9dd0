import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChecklistItem } from '@/api/generated';
import { Icon, IconButton, Row, Text } from '@/components/ui';
import { formatCount } from '@/domain/text';
import { requestConfirmation } from '@/store/dialog';
import { space } from '@/theme';

import type { DraftSection } from './draft';
import { formatPhotoRule } from './template-text';

interface RowActions {
  onEdit: () => void;
  /** Called once the user has confirmed. */
  onRemove: () => void;
}

export function SectionRow({
  section: { name, items },
  onEdit,
  onRemove,
}: RowActions & { section: DraftSection }): ReactNode {
  const itemCountText = formatCount(items.length, 'check');
  return (
    <View style={styles.row}>
      <View style={styles.sectionTitle}>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Text variant="caption" color="muted">
          {itemCountText}
        </Text>
      </View>
      <IconButton
        icon="create-outline"
        label={`Rename section: ${name}`}
        color="muted"
        onPress={onEdit}
      />
      <RemoveButton
        noun="section"
        name={name}
        description={`“${name}”, with ${itemCountText},`}
        onRemove={onRemove}
      />
    </View>
  );
}

export function ItemRow({
  item,
  onEdit,
  onRemove,
}: RowActions & { item: ChecklistItem }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.item}>
        <Row
          title={item.text}
          subtitle={formatPhotoRule(item)}
          trailing={<Icon name="create-outline" size={22} color="muted" />}
          onPress={onEdit}
        />
      </View>
      <RemoveButton
        noun="check"
        name={item.text}
        description={`“${item.text}”`}
        onRemove={onRemove}
      />
    </View>
  );
}

interface RemoveButtonProps {
  noun: string;
  name: string;
  description: string;
  onRemove: () => void;
}

function RemoveButton({
  noun,
  name,
  description,
  onRemove,
}: RemoveButtonProps): ReactNode {
  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove this ${noun}?`,
      message: `${description} will not be on new jobs once you save.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) onRemove();
  }

  return (
    <IconButton
      icon="trash-outline"
      label={`Remove ${noun}: ${name}`}
      color="muted"
      onPress={confirmRemoval}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  sectionTitle: { flex: 1, paddingLeft: space.lg, paddingVertical: space.md },
  // Aligns the edit icon with the one in the section row.
  item: { flex: 1, marginRight: -3 },
});
