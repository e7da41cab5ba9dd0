import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { isUnsentDefect, type Defect } from '@/domain/defects';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { setDefectFixed } from '@/sync/job-actions';
import { minHeights, radii, space, usePalette, useTint } from '@/theme';

interface FixCheckboxProps {
  jobId: string;
  defect: Defect;
  isFixed: boolean;
  /** Adds the margins of a row, for use in a `RowGroup`. */
  isInset?: boolean;
}

/** Marks an earlier defect as fixed on the job's draft sheet. */
export function FixCheckbox({
  jobId,
  defect,
  isFixed,
  isInset,
}: FixCheckboxProps): ReactNode {
  const { engine } = useSession();
  const palette = usePalette();
  const tint = useTint('success');
  const color = isFixed ? 'success' : 'neutral';
  if (isUnsentDefect(defect))
    return (
      <Text variant="caption" color="muted" style={isInset && styles.inset}>
        You can mark this as fixed once the job sheet that found it is sent.
      </Text>
    );
  return (
    <Touchable
      role="checkbox"
      aria-label={`I fixed this defect: ${defect.itemText}`}
      aria-checked={isFixed}
      onPress={() =>
        attemptLocalWrite(() => setDefectFixed(engine, jobId, defect, !isFixed))
      }
      style={[
        styles.checkbox,
        isInset && styles.inset,
        { backgroundColor: isFixed ? tint : palette.control },
      ]}
    >
      <Icon
        name={isFixed ? 'checkbox' : 'square-outline'}
        size={24}
        color={color}
      />
      <Text variant="bodyStrong" color={color}>
        I fixed this defect
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: minHeights.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.control,
  },
  inset: { marginHorizontal: space.lg, marginBottom: space.md },
});
