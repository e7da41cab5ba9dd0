import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, IconTile, Row } from '@/components/ui';
import { PhotoPreview } from '@/features/photos/photo-thumbnail';
import { useSession } from '@/features/session/context';
import { attemptLocalWrite } from '@/features/session/local-write';
import { requestConfirmation } from '@/store/dialog';
import { discardRows, retryQueue } from '@/sync/outbox-actions';
import { space } from '@/theme';

import {
  describeDiscard,
  getUnsentReason,
  describeRows,
} from './mutation-labels';
import type { OutboxGroup } from './repository';

export function AttentionEntry({
  group: { rows, subject },
}: {
  group: OutboxGroup;
}): ReactNode {
  const { engine } = useSession();
  const [{ queueKey, mutation, refusal }] = rows;

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Discard ${describeRows(rows)}?`,
      message: describeDiscard(mutation, subject),
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) attemptLocalWrite(() => discardRows(engine, rows));
  }

  return (
    <View>
      <Row
        leading={
          mutation.type === 'addPhoto' ? (
            <PhotoPreview jobId={queueKey} photoId={mutation.photo.id} />
          ) : (
            <IconTile name="alert-circle" colorRole="danger" />
          )
        }
        title={getUnsentReason(rows[0])}
        subtitle={`${subject}\nKept on this phone: ${describeRows(rows)}`}
      />
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            label="Discard"
            variant="destructive"
            isCompact
            onPress={confirmDiscard}
          />
          {refusal?.code === 'job_sheet_outdated' ? (
            <Button
              label="Open job"
              isCompact
              onPress={() => router.navigate(`/jobs/${queueKey}`)}
            />
          ) : (
            <Button
              label="Retry"
              isCompact
              onPress={() =>
                attemptLocalWrite(() => retryQueue(engine, queueKey))
              }
            />
          )}
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
