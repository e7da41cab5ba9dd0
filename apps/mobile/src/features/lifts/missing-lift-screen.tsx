import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/query-content';

export function MissingLiftScreen(): ReactNode {
  return (
    <MissingRecordScreen
      title="Lift"
      message="Lift not in your firm's registry."
    />
  );
}
