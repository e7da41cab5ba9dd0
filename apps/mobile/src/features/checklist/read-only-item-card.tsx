import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Grade } from '@/api/generated';
import {
  Badge,
  BadgeRow,
  Card,
  Text,
  type StatusAppearance,
} from '@/components/ui';
import type { ChecklistEntry } from '@/domain/checklist';
import type { Defect } from '@/domain/defects';
import { GRADE_LABELS } from '@/domain/labels';
import { SEVERITY_APPEARANCES } from '@/features/defects/defect-display';
import { PhotoStrip } from '@/features/photos/photo-strip';
import { space } from '@/theme';

import { EarlierFinding } from './earlier-finding';

const GRADE_APPEARANCES: Record<Grade, Omit<StatusAppearance, 'label'>> = {
  pass: { icon: 'checkmark-circle', colorRole: 'success' },
  fail: { icon: 'close-circle', colorRole: 'danger' },
  na: { icon: 'remove-circle', colorRole: 'neutral' },
  unset: { icon: 'ellipse-outline', colorRole: 'neutral' },
};

export function ReadOnlyItemCard({
  jobId,
  entry,
  defect,
}: {
  jobId: string;
  entry: ChecklistEntry;
  defect: Defect | undefined;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="rowTitle" style={styles.title}>
          {entry.text}
        </Text>
        <Badge
          label={GRADE_LABELS[entry.grade]}
          {...GRADE_APPEARANCES[entry.grade]}
        />
      </View>
      {defect && (
        <EarlierFinding jobId={jobId} defect={defect} grade={entry.grade} />
      )}
      {entry.severity && (
        <BadgeRow>
          <Badge {...SEVERITY_APPEARANCES[entry.severity]} />
        </BadgeRow>
      )}
      {entry.note ? <Text color="neutral">{entry.note}</Text> : null}
      <PhotoStrip jobId={jobId} entry={entry} isEditable={false} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  title: { flex: 1 },
});
