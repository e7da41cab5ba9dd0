import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImageService } from '../types';

const JPEG_QUALITY = 0.8;
const EXPORT_TIMEOUT_MS = 5000;

export const images: ImageService = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    // The picker of older Android versions ignores selectionLimit.
    return (assets ?? []).slice(0, maxCount).map((asset) => asset.uri);
  },

  async resizePhoto(uri, maxEdgePixels) {
    const context = ImageManipulator.manipulate(uri);
    // Rendering applies the EXIF orientation, which decides the long edge.
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxEdgePixels) {
      context.resize(
        original.width >= original.height
          ? { width: maxEdgePixels }
          : { height: maxEdgePixels },
      );
    }
    const resized = await context.renderAsync();
    try {
      return await resized.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
    } finally {
      // Each holds a decoded bitmap, which the garbage collector frees too late.
      for (const nativeObject of [original, resized, context])
        nativeObject.release();
    }
  },

  exportSvg: (svg) =>
    new Promise((resolve, reject) => {
      // toDataURL has no error callback.
      const timer = setTimeout(
        () =>
          reject(
            new Error(`toDataURL timed out after ${EXPORT_TIMEOUT_MS} ms`),
          ),
        EXPORT_TIMEOUT_MS,
      );
      svg.toDataURL((base64) => {
        clearTimeout(timer);
        if (base64) resolve(base64);
        else reject(new Error('toDataURL returned no data'));
      });
    }),
};
