import { PNG } from 'pngjs';

/** Returns a PNG that the server accepts as a photo and as a signature. */
export function createTestPng(width = 64): Buffer<ArrayBuffer> {
  const image = new PNG({ width, height: 48 });
  // Makes the top half opaque black, and leaves the rest transparent.
  image.data.fill(Buffer.from([0, 0, 0, 255]), 0, image.data.length / 2);
  return Buffer.from(PNG.sync.write(image));
}
