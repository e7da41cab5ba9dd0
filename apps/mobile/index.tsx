import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppRoot } from '@/app-root';
import { createExpoServices } from '@/services/expo';

void preventAutoHideAsync();
const services = createExpoServices();

function App(): ReactNode {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
