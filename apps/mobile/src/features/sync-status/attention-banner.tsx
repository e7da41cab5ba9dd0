import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';

import { getUnsentReason, describeRows } from './mutation-labels';
import { useOutboxSummary } from './queries';

/** Shows why changes to one record were not sent, and leads to Retry and Discard. */
export function AttentionBanner({ queueKey }: { queueKey: string }): ReactNode {
  const { attentionGroups } = useOutboxSummary(queueKey);
  return attentionGroups.map(({ rows }) => (
    <Banner
      key={rows[0].id}
      icon="alert-circle"
      colorRole="danger"
      title={getUnsentReason(rows[0])}
      detail={`Kept on this phone: ${describeRows(rows)}`}
      onPress={() => router.navigate('/sync-status')}
    />
  ));
}
