import type { ReactNode } from 'react';

import { Badge } from '@/components/ui';

export function PlanBadge({ isActive }: { isActive: boolean }): ReactNode {
  return isActive ? (
    <Badge label="Active" icon="repeat" colorRole="success" />
  ) : (
    <Badge label="Inactive" icon="pause" colorRole="neutral" />
  );
}
