import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { CameraUnavailableState } from '@/components/camera/camera-unavailable-state';
import { DarkScheme, Screen, ScrollContent, TabHeader } from '@/components/ui';
import { useCameraAccess } from '@/hooks/use-camera-access';

import { LiftIdForm } from './lift-id-form';
import { Scanner } from './scanner';

export function ScanScreen(): ReactNode {
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  if (!access.isUnavailable)
    return <DarkScheme>{isFocused && <Scanner access={access} />}</DarkScheme>;
  return (
    <Screen isTab>
      <TabHeader title="Scan" />
      <ScrollContent>
        <CameraUnavailableState
          access={access}
          purpose="read the QR label on a lift"
          alternative="You can type the lift ID instead."
        />
        <LiftIdForm />
      </ScrollContent>
    </Screen>
  );
}
