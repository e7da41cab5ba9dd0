import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  IconTile,
  Row,
  RowGroup,
  Section,
  SegmentedProgress,
} from '@/components/ui';
import { formatProgress, getSectionProgress } from '@/domain/checklist';
import type { JobDetail } from '@/domain/job-detail';
import { space } from '@/theme';

export function ChecklistSection({
  detail: { job, templateName, entries },
}: {
  detail: JobDetail;
}): ReactNode {
  return (
    <Section title="Checklist">
      <RowGroup>
        <View style={styles.content}>
          <Row
            leading={<IconTile name="list" colorRole="accent" />}
            title={templateName}
            subtitle={`${formatProgress(entries)} checked`}
            onPress={() => router.navigate(`/jobs/${job.id}/checklist`)}
          />
          <View style={styles.progress}>
            <SegmentedProgress
              label="Checklist progress"
              segments={getSectionProgress(entries)}
            />
          </View>
        </View>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.xs, paddingBottom: space.lg, gap: space.xs },
  progress: { paddingHorizontal: space.lg },
});
