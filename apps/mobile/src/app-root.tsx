import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/services/context';
import type { AppServices } from '@/services/types';

const routes = require.context('./app');

export function AppRoot({ services }: { services: AppServices }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
