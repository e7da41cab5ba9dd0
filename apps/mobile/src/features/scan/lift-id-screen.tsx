import type { ReactNode } from 'react';

import { Header, Screen, ScrollContent } from '@/components/ui';

import { LiftIdForm } from './lift-id-form';

export function LiftIdScreen(): ReactNode {
  return (
    <Screen>
      <Header title="Type the lift ID" />
      <ScrollContent>
        <LiftIdForm autoFocus />
      </ScrollContent>
    </Screen>
  );
}
