import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportLiftType } from '@/api/generated';
import { PickerModal } from '@/components/form/picker-modal';
import {
  Button,
  ChipGroup,
  Divider,
  Row,
  RowGroup,
  ScrollContent,
  Text,
  type Option,
} from '@/components/ui';
import { formatCount, joinDetails } from '@/domain/text';
import { LIFT_TYPE_OPTIONS } from '@/features/lift-admin/lift-type-options';
import { space } from '@/theme';

export type Mapping = NonNullable<ImportLiftType['mapping']>;

const MAPPING_OPTIONS: Option<Mapping>[] = [
  ...LIFT_TYPE_OPTIONS,
  { value: 'skip', label: 'Skip these rows' },
];

interface MappingFieldProps {
  label: string;
  isInvalid: boolean;
  rowCount: number;
  value: Mapping | null;
  onChange: (mapping: Mapping) => void;
}

export function MappingField({
  label,
  isInvalid,
  rowCount,
  value,
  onChange,
}: MappingFieldProps): ReactNode {
  return (
    <View>
      <Divider />
      <View style={styles.heading}>
        <Text
          variant="rowTitle"
          color={isInvalid ? 'danger' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
        <Text variant="caption" color="muted">
          {formatCount(rowCount, 'row')}
        </Text>
      </View>
      <ChipGroup
        label={label}
        options={MAPPING_OPTIONS}
        value={value}
        shouldWrap
        onChange={(mapping) => mapping && onChange(mapping)}
      />
    </View>
  );
}

interface BulkMappingButtonProps {
  liftTypes: ImportLiftType[];
  onChange: (mapping: Mapping) => void;
}

/** Picks one mapping for all of `liftTypes`. */
export function BulkMappingButton({
  liftTypes,
  onChange,
}: BulkMappingButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function pickMapping(mapping: Mapping): void {
    setIsOpen(false);
    onChange(mapping);
  }

  return (
    <>
      <Button label="Match the rest" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerModal
          title={`Match ${formatCount(liftTypes.length, 'type')} as`}
          onClose={() => setIsOpen(false)}
        >
          {() => (
            <ScrollContent>
              <Text color="neutral">
                {joinDetails(...liftTypes.map(({ text }) => text))}
              </Text>
              <RowGroup>
                {MAPPING_OPTIONS.map(({ value, label }) => (
                  <Row
                    key={value}
                    title={label}
                    onPress={() => pickMapping(value)}
                  />
                ))}
              </RowGroup>
            </ScrollContent>
          )}
        </PickerModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.md,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  label: { flex: 1 },
});
