import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';

import type { LookupResult } from './queries';

export function LookupFailureBanner({
  result,
}: {
  result: LookupResult | undefined;
}): ReactNode {
  switch (result?.outcome) {
    case 'unknown':
      return (
        <Banner
          icon="close-circle"
          colorRole="danger"
          title="Lift not in your firm's registry."
          detail="The label may be old, or belong to another firm."
          isAlert
        />
      );
    case 'unchecked':
      return (
        <Banner
          icon="cloud-offline"
          colorRole="warning"
          title="This code can't be checked yet."
          detail="It is not on this phone. Try again when you have a signal."
          isAlert
        />
      );
    default:
      return null;
  }
}
