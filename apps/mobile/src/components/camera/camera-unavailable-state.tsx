import type { ReactNode } from 'react';

import type { CameraAccess } from '@/hooks/use-camera-access';
import { useServices } from '@/services/context';

import { Button, EmptyState } from '../ui';

interface CameraUnavailableStateProps {
  access: CameraAccess;
  /** Completes "Sheave needs the camera to…". */
  purpose: string;
  /** A sentence that names the way to manage without it. */
  alternative: string;
}

export function CameraUnavailableState({
  access,
  purpose,
  alternative,
}: CameraUnavailableStateProps): ReactNode {
  const { links } = useServices();
  if (access.status === 'failed') {
    return (
      <EmptyState
        icon="camera"
        colorRole="warning"
        title="The camera didn't start"
        message={`Another app may be using it. ${alternative}`}
      >
        <Button label="Try again" onPress={access.requestAccess} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="camera"
      colorRole="warning"
      title="Camera access is off"
      message={`Sheave needs the camera to ${purpose}. ${alternative}`}
    >
      {access.status === 'blocked' ? (
        <Button label="Open Settings" onPress={links.openSettings} />
      ) : (
        <Button label="Allow the camera" onPress={access.requestAccess} />
      )}
    </EmptyState>
  );
}
