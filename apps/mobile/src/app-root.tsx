import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { wrapInProviders } from '@/features/shell/app-providers';
import type { AppServices } from '@/services/types';

const routes = require.context('./app');

/** Call this once per process. The returned element holds the session. */
export function createAppRoot(services: AppServices): ReactElement {
  return wrapInProviders(services, <ExpoRoot context={routes} />);
}
