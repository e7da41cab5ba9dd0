import { useState } from 'react';

import { useServices } from '@/services/context';
import type { CameraPermission } from '@/services/types';

import { useForegroundEffect } from './use-foreground-effect';

/** `blocked` is a denial that only the system's Settings can undo. */
type CameraStatus = 'checking' | 'granted' | 'denied' | 'blocked' | 'failed';

export interface CameraAccess {
  status: CameraStatus;
  isUnavailable: boolean;
  requestAccess: () => Promise<void>;
  reportFailure: () => void;
}

function getStatus({ status, canAskAgain }: CameraPermission): CameraStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Asks for the camera on first use, and checks again on return from Settings. */
export function useCameraAccess(): CameraAccess {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>('checking');

  async function requestAccess(): Promise<void> {
    setStatus(getStatus(await camera.requestPermission()));
  }

  useForegroundEffect(async () => {
    const permission = await camera.getPermission();
    if (permission.status === 'undetermined') await requestAccess();
    else setStatus(getStatus(permission));
  });

  return {
    status,
    isUnavailable: status !== 'checking' && status !== 'granted',
    requestAccess,
    reportFailure: () => setStatus('failed'),
  };
}
