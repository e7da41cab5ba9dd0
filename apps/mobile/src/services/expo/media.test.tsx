import { fireEvent, render, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';

import { camera } from './camera';
import { images } from './images';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

afterEach(() => jest.useRealTimers());

test.each([
  [4032, 3024, [[{ width: 2048 }]]],
  [3024, 4032, [[{ height: 2048 }]]],
  [640, 480, []],
])(
  'resizePhoto resizes a photo of %i by %i with %j',
  async (width, height, expectedCalls) => {
    const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
    const context = {
      resize: jest.fn(),
      renderAsync: async () => image,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);

    await images.resizePhoto('file:///photo.jpg', 2048);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  },
);

test.each([
  [null, []],
  [
    [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }],
    ['a', 'b'],
  ],
])(
  'pickPhotos(2) turns the assets %j into %j',
  async (assets, expectedUris) => {
    launchImageLibraryAsync.mockResolvedValue({ assets });

    expect(await images.pickPhotos(2)).toEqual(expectedUris);
  },
);

test('exportSvg rejects when toDataURL never calls back', async () => {
  jest.useFakeTimers();
  const promise = images.exportSvg({ toDataURL: jest.fn() });

  jest.advanceTimersByTime(5000);

  await expect(promise).rejects.toThrow('timed out');
});

test('ScannerView accepts only QR codes', () => {
  render(<camera.ScannerView />);

  expect(screen.root).toHaveProp('barcodeScannerSettings', {
    barcodeTypes: ['qr'],
  });
});

test("ScannerView reports a code's data", () => {
  const onScan = jest.fn();
  render(<camera.ScannerView onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { data: 'token' });

  expect(onScan).toHaveBeenCalledWith('token');
});

test("CaptureView returns the picture's URI", async () => {
  const ref = createRef();
  const createNodeMock = () => ({
    takePictureAsync: async () => ({ uri: 'file:///picture.jpg' }),
  });
  render(<camera.CaptureView ref={ref} />, { createNodeMock });

  expect(await ref.current.takePhoto()).toBe('file:///picture.jpg');
});
