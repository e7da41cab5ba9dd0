import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, Toolbar, type Option } from '@/components/ui';

import type { DraftSection } from './draft';
import { EditList } from './edit-list';
import { ItemOrderList, SectionOrderList } from './order-lists';

type EditorMode = 'edit' | 'itemOrder' | 'sectionOrder';

const MODE_OPTIONS: Option<EditorMode>[] = [
  { value: 'edit', label: 'Edit' },
  { value: 'itemOrder', label: 'Reorder checks' },
  { value: 'sectionOrder', label: 'Reorder sections' },
];

interface SectionsEditorProps {
  sections: DraftSection[];
  onChange: (sections: DraftSection[]) => void;
  /** Set during a save, which would not include further edits. */
  isLocked: boolean;
  header: ReactNode;
}

export function SectionsEditor({
  isLocked,
  header,
  ...listProps
}: SectionsEditorProps): ReactNode {
  const [mode, setMode] = useState<EditorMode>('edit');
  const hasItems = listProps.sections.some(({ items }) => items.length > 0);
  return (
    <View
      collapsable={false}
      style={[styles.editor, isLocked && styles.locked]}
    >
      {hasItems && (
        <Toolbar>
          <ChipGroup
            label="Mode"
            options={MODE_OPTIONS}
            value={mode}
            onChange={setMode}
          />
        </Toolbar>
      )}
      {mode === 'edit' && <EditList header={header} {...listProps} />}
      {mode === 'itemOrder' && <ItemOrderList {...listProps} />}
      {mode === 'sectionOrder' && <SectionOrderList {...listProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
