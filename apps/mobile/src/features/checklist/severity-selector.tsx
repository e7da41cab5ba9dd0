import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Severity } from '@/api/generated';
import { Icon, Text, Touchable } from '@/components/ui';
import { SEVERITIES } from '@/domain/severity';
import { SEVERITY_APPEARANCES } from '@/features/defects/defect-display';
import { minHeights, radii, space, usePalette, useTint } from '@/theme';

interface SeveritySelectorProps {
  itemText: string;
  value: Severity;
  onChange: (severity: Severity) => void;
}

export function SeveritySelector(props: SeveritySelectorProps): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={`Severity: ${props.itemText}`}
      style={styles.group}
    >
      {SEVERITIES.map((severity) => (
        <SeverityOption key={severity} severity={severity} {...props} />
      ))}
    </View>
  );
}

function SeverityOption({
  severity,
  itemText,
  value,
  onChange,
}: SeveritySelectorProps & { severity: Severity }): ReactNode {
  const { label, icon, colorRole } = SEVERITY_APPEARANCES[severity];
  const palette = usePalette();
  const tint = useTint(colorRole);
  const isSelected = severity === value;
  const color = isSelected ? colorRole : 'neutral';
  return (
    <Touchable
      role="radio"
      aria-label={`${label}: ${itemText}`}
      aria-checked={isSelected}
      onPress={isSelected ? undefined : () => onChange(severity)}
      style={[
        styles.option,
        isSelected
          ? { backgroundColor: tint, borderColor: palette[colorRole] }
          : { borderColor: palette.outline },
      ]}
    >
      <Icon name={icon} size={14} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    minHeight: minHeights.field,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderRadius: radii.control,
  },
});
