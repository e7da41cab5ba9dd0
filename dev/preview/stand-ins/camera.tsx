import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';
import { Image, StyleSheet } from 'react-native';

import type {
  CameraPermission,
  CameraService,
  CaptureViewProps,
  ScannerViewProps,
} from '@/services/types';

interface Label {
  firmName: string;
  buildingName: string;
  liftName: string;
  qrToken: string;
}

/** Returns a JPEG data URI of closed lift doors. */
function drawLiftDoors(width: number, height: number): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width,
    height,
  });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('2D canvas context is unavailable');
  const gradient = context.createLinearGradient(0, 0, width / 2, height);
  gradient.addColorStop(0, '#767D86');
  gradient.addColorStop(1, '#2C3035');
  context.fillStyle = gradient;
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#24272B';
  for (const position of [0.31, 0.64])
    context.fillRect(width * position, 0, width / 70, height);
  return canvas.toDataURL('image/jpeg');
}

const viewfinderImage = (
  <Image
    source={{ uri: drawLiftDoors(400, 800) }}
    style={StyleSheet.absoluteFill}
  />
);

function CaptureView({ ref, onReady }: CaptureViewProps): ReactNode {
  useImperativeHandle(ref, () => ({
    takePhoto: async () => drawLiftDoors(2400, 3200),
  }));
  useEffect(onReady, [onReady]);
  return viewfinderImage;
}

/** Set `localStorage.cameraPermission` to `denied` to see the app without a camera. */
async function getPermission(): Promise<CameraPermission> {
  const isDenied = localStorage.getItem('cameraPermission') === 'denied';
  return { status: isDenied ? 'denied' : 'granted', canAskAgain: false };
}

export function createCamera(apiUrl: string): CameraService {
  /** Scans a label chosen from a menu, or the `detail` of a `scan` event on `window`. */
  function ScannerView({ onScan }: ScannerViewProps): ReactNode {
    const [labels, setLabels] = useState<Label[]>([]);
    const handleScanEvent = useEffectEvent((event: Event) => {
      if (event instanceof CustomEvent) onScan(event.detail);
    });
    useEffect(() => {
      const controller = new AbortController();
      addEventListener('scan', (event) => handleScanEvent(event), {
        signal: controller.signal,
      });
      // The browser's cache keeps the menu working offline.
      fetch(`${apiUrl}/dev/labels`, {
        cache: navigator.onLine ? 'reload' : 'force-cache',
      })
        .then(async (response) => setLabels(await response.json()))
        .catch(() => setLabels([]));
      return () => controller.abort();
    }, []);

    const menu = (
      <select
        aria-label="Label to scan"
        value=""
        onChange={(event) => onScan(event.target.value)}
        style={{
          position: 'fixed',
          top: 80,
          left: 'calc(50% - 120px)',
          width: 240,
          height: 32,
        }}
      >
        <option value="">Choose a label to scan</option>
        {labels.map(({ qrToken, firmName, buildingName, liftName }) => (
          <option
            key={qrToken}
            value={qrToken}
          >{`${firmName}: ${buildingName}, ${liftName}`}</option>
        ))}
      </select>
    );
    return (
      <>
        {viewfinderImage}
        {createPortal(menu, document.body)}
      </>
    );
  }

  return {
    getPermission,
    requestPermission: getPermission,
    ScannerView,
    CaptureView,
  };
}
