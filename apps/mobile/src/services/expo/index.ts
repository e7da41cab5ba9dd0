import { randomUUID } from 'expo-crypto';

import type { AppServices } from '../types';
import { setNativeColorScheme } from './appearance';
import { camera } from './camera';
import { credentials } from './credentials';
import { databases } from './databases';
import { DateTimePicker } from './date-time-picker';
import { documents } from './documents';
import { files } from './files';
import { playHaptic } from './haptics';
import { images } from './images';
import { links } from './links';
import { createNetworkService } from './network';
import { preferences } from './preferences';
import { acquireWakeLock } from './wake-lock';

export function createExpoServices(): AppServices {
  const apiUrl: string | undefined = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set at build time');
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    fetch,
    createWebSocket: (url) => new WebSocket(url),
    createId: randomUUID,
    getDeviceTimeMs: Date.now,
    playHaptic,
    acquireWakeLock,
    setNativeColorScheme,
    databases,
    credentials,
    preferences,
    files,
    images,
    camera,
    network: createNetworkService(),
    links,
    documents,
    DateTimePicker,
  };
}
