import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/query-content';

export function MissingBuildingScreen(): ReactNode {
  return (
    <MissingRecordScreen
      title="Building"
      message="This building may have been deleted."
    />
  );
}
