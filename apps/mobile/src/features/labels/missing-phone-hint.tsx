import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui';
import { useFirm } from '@/features/session/context';

export function MissingPhoneHint(): ReactNode {
  const firm = useFirm();
  if (firm.phone) return null;

  return (
    <Banner
      icon="call"
      colorRole="info"
      title="Add your phone to the labels"
      onPress={() => router.navigate('/admin/firm')}
    />
  );
}
