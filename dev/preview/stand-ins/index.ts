import { images } from '@/services/expo/images';
import type { AppServices, NetworkService } from '@/services/types';

import { createCamera } from './camera';
import { databases } from './databases';
import { DateTimePicker } from './date-time-picker';
import { documents } from './documents';
import { createFileStorage } from './files';

const network: NetworkService = {
  isConnected: () => navigator.onLine,
  addListener(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    return () => controller.abort();
  },
};

export async function createPreviewServices(): Promise<AppServices> {
  // Browser tests point one build at their own server through localStorage.
  const apiUrl: string =
    localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '';
  return {
    apiUrl,
    fetch: (input, init) => fetch(input, init),
    createWebSocket: (url) => new WebSocket(url),
    createId: () => crypto.randomUUID(),
    getDeviceTimeMs: () => Date.now(),
    playHaptic: (detail) =>
      void dispatchEvent(new CustomEvent('haptic', { detail })),
    acquireWakeLock: () => () => undefined,
    setNativeColorScheme: () => undefined,
    databases,
    credentials: {
      readCredential: async () => localStorage.getItem('credential'),
      writeCredential: async (value) =>
        localStorage.setItem('credential', value),
      deleteCredential: async () => localStorage.removeItem('credential'),
    },
    preferences: {
      readPreference: (key) => localStorage.getItem(key),
      writePreference: (key, value) => localStorage.setItem(key, value),
    },
    files: await createFileStorage(),
    // The Expo image modules have browser implementations of their own.
    images,
    camera: createCamera(apiUrl),
    network,
    links: {
      openUrl: async (url) => void open(url),
      openSettings: async () => localStorage.removeItem('cameraPermission'),
    },
    documents,
    DateTimePicker,
  };
}
