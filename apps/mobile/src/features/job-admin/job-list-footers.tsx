import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AttentionReason } from '@/api/generated';
import { Button, ButtonRow, Text } from '@/components/ui';
import { formatCount } from '@/domain/text';

import { BULK_ACTIONS, type BulkAction } from './bulk-actions';
import { LIST_VARIANTS } from './list-variants';
import type { JobSelection } from './use-job-selection';

interface AttentionFooterProps {
  attention: AttentionReason;
  oldestJobId: string;
  onSelect: () => void;
}

export function AttentionFooter({
  attention,
  oldestJobId,
  onSelect,
}: AttentionFooterProps): ReactNode {
  if (attention === 'awaiting_sign_off')
    return (
      <Button
        label="Follow up the oldest"
        icon="mail"
        variant="primary"
        onPress={() => router.navigate(`/jobs/${oldestJobId}`)}
      />
    );
  const { verb, icon } = BULK_ACTIONS[LIST_VARIANTS[attention].actions[0]];
  return (
    <Button
      label={`Select jobs to ${verb.toLowerCase()}`}
      icon={icon}
      variant="primary"
      onPress={onSelect}
    />
  );
}

interface SelectionFooterProps {
  selection: JobSelection;
  actions: BulkAction[];
  onAction: (action: BulkAction) => void;
}

/** Each action counts, and applies to, only the selected jobs that it accepts. */
export function SelectionFooter({
  selection,
  actions,
  onAction,
}: SelectionFooterProps): ReactNode {
  const jobs = [...selection.jobsById.values()];
  const primaryAction = actions.find((action) =>
    jobs.some(BULK_ACTIONS[action].acceptsJob),
  );
  return (
    <>
      <View style={styles.summary}>
        <Text aria-live="polite" variant="bodyStrong" style={styles.count}>
          {jobs.length} selected
        </Text>
        {jobs.length > 0 && (
          <Button
            label="Clear"
            variant="plain"
            isCompact
            onPress={selection.clearJobs}
          />
        )}
        <Button
          label="Select all"
          variant="plain"
          isCompact
          isBusy={selection.isSelectingAll}
          onPress={selection.selectAllJobs}
        />
      </View>
      <ButtonRow>
        {actions.map((action) => {
          const { verb, acceptsJob } = BULK_ACTIONS[action];
          const jobCount = jobs.filter(acceptsJob).length;
          return (
            <Button
              key={action}
              label={
                jobCount > 0 ? `${verb} ${formatCount(jobCount, 'job')}` : verb
              }
              variant={action === primaryAction ? 'primary' : 'secondary'}
              isDisabled={jobCount === 0 || selection.isSelectingAll}
              onPress={() => onAction(action)}
            />
          );
        })}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  count: { flex: 1 },
});
