import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type {
  CameraService,
  CaptureViewProps,
  ScannerViewProps,
} from '../types';

function ScannerView({
  isTorchOn,
  onScan,
  onError,
}: ScannerViewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={(result) => onScan(result.data)}
      onMountError={onError}
    />
  );
}

function CaptureView({
  ref,
  isTorchOn,
  onReady,
  onError,
}: CaptureViewProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  ScannerView,
  CaptureView,
};
