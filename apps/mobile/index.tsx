import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { createAppRoot } from '@/app-root';
import { createExpoServices } from '@/services/expo';

void preventAutoHideAsync();
const appRoot = createAppRoot(createExpoServices());

function App(): ReactNode {
  return appRoot;
}

registerRootComponent(App);
