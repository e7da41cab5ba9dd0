import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenshotScreen } from '@/features/tickets/screenshot-screen';

export default function ScreenshotRoute(): ReactNode {
  const { id, fileId } = useLocalSearchParams<{
    id: string;
    fileId?: string;
  }>();
  return <ScreenshotScreen ticketId={id} fileId={fileId ?? null} />;
}
