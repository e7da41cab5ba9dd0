import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useFirm } from '@/features/session/context';

export function MissingPhoneHint(): ReactNode {
  const firm = useFirm();
  if (firm.phone) return null;
  return (
    <Text variant="caption" color="muted" align="center">
      To print your phone number, add it in Firm settings.
    </Text>
  );
}
