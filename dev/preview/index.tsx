// Runs the app in a browser, with stand-ins for everything that needs a phone.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';

import { createAppRoot } from '@/app-root';

import './covered-screens.css';
import { createPreviewServices } from './stand-ins';

const appRootPromise = createPreviewServices().then(createAppRoot);

function LoadedApp(): ReactNode {
  return use(appRootPromise);
}

function PreviewApp(): ReactNode {
  return (
    <Suspense>
      <LoadedApp />
    </Suspense>
  );
}

registerRootComponent(PreviewApp);
