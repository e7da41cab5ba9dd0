import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import type { JobView } from '@/domain/job-view';
import { findDecline } from '@/domain/signing-link';

export function DeclineBanner({ job }: { job: JobView }): ReactNode {
  const decline = findDecline(job);
  if (!decline) return null;
  return (
    <Banner
      icon="close-circle"
      colorRole="danger"
      title={`Declined by ${decline.recipientName}`}
      detail={decline.declineReason}
    />
  );
}
