import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RequestError } from '@/components/form/request-error';
import { Banner } from '@/components/ui';
import {
  getUnsentReason,
  describeRows,
} from '@/features/sync-status/mutation-labels';
import { UnsentWorkError } from '@/sync/remote-sign-off';

/** Says why a request failed, or which queued work blocked it. */
export function SignOffError({ error }: { error: Error | null }): ReactNode {
  if (!(error instanceof UnsentWorkError))
    return <RequestError error={error} />;

  const blockingRow = error.rows.find((row) => row.state !== 'pending');
  return blockingRow ? (
    <Banner
      icon="alert-circle"
      colorRole="danger"
      title={getUnsentReason(blockingRow)}
      detail={`Not sent: ${describeRows(error.rows)}`}
      onPress={() => router.navigate('/sync-status')}
    />
  ) : (
    <Banner
      icon="cloud-offline"
      colorRole="warning"
      title="Your work must be sent first"
      detail={`Couldn't send ${describeRows(error.rows)}. Check your signal and try again.`}
    />
  );
}
