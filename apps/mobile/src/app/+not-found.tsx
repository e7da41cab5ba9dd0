import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/query-content';

export default function NotFoundRoute(): ReactNode {
  return (
    <MissingRecordScreen
      title="Sheave"
      message="This link does not lead anywhere in the app."
    />
  );
}
