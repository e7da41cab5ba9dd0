import { randomUUID } from 'node:crypto';
import { createElement, useEffect, useImperativeHandle } from 'react';

import { createTestPng } from '@dev/testing/images';

import { TestNetwork } from './test-network';
import { TestDatabases, TestFiles } from './test-storage';

export const API_URL = process.env.TEST_API_URL;
export const PHOTO_URI = 'file:///cache/camera.jpg';

function CaptureView({ ref, onReady }) {
  useImperativeHandle(ref, () => ({
    takePhoto: async () => PHOTO_URI,
  }));
  useEffect(onReady, [onReady]);
  return null;
}

/** Returns a phone's stand-ins. Its storage survives restarts of the app. */
export function createTestPhone(apiUrl = API_URL) {
  const network = new TestNetwork();
  const storedValues = new Map<string, string>();
  const grantedPermission = { status: 'granted', canAskAgain: true };
  const services = {
    apiUrl,
    fetch: network.fetch,
    createWebSocket: network.createWebSocket,
    network: network.service,
    createId: randomUUID,
    getDeviceTimeMs: jest.fn(() => Date.now()),
    playHaptic: jest.fn(),
    acquireWakeLock: jest.fn(() => () => undefined),
    setNativeColorScheme: jest.fn(),
    databases: new TestDatabases(),
    files: new TestFiles(network),
    credentials: {
      readCredential: jest.fn(
        async () => storedValues.get('credential') ?? null,
      ),
      writeCredential: async (value: string) =>
        void storedValues.set('credential', value),
      deleteCredential: async () => void storedValues.delete('credential'),
    },
    preferences: {
      readPreference: (key: string) => storedValues.get(key) ?? null,
      writePreference: (key: string, value: string) =>
        void storedValues.set(key, value),
    },
    images: {
      pickPhotos: jest.fn(async () => ['file:///cache/library.jpg']),
      resizePhoto: jest.fn(async (uri: string) => ({
        uri,
        width: 64,
        height: 48,
      })),
      exportSvg: jest.fn(async () => createTestPng().toString('base64')),
    },
    camera: {
      getPermission: jest.fn(async () => grantedPermission),
      requestPermission: jest.fn(async () => grantedPermission),
      ScannerView: (props) =>
        createElement('ScannerView', { testID: 'scanner', ...props }),
      CaptureView,
    },
    links: { openUrl: jest.fn(async () => undefined), openSettings: jest.fn() },
    documents: {
      printHtml: jest.fn(async () => undefined),
      sharePdf: jest.fn(async () => undefined),
      shareCsv: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
      pickDocument: jest.fn(async () => null),
    },
    DateTimePicker: (props) =>
      createElement('DateTimePicker', { testID: 'date-time-picker', ...props }),
  };
  return { services, network };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
