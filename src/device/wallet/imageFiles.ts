import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { scaleSize } from '@/core/qr/geometry';
import type { ImageFiles, NativeImage } from '@/services/wallet/ports';

/** Keeps a 12-megapixel photo whole, and a 200-megapixel one within memory. */
const MAX_SOURCE_SIDE = 4096;
const JPEG_QUALITY = 0.9;

interface TemporaryFiles {
  readBytes(uri: string): Promise<Uint8Array>;
  remove(uri: string): void;
}

export function createImageFiles(files: TemporaryFiles): ImageFiles {
  async function renderImage(context: ImageManipulatorContext): Promise<NativeImage> {
    const image = await context.renderAsync().finally(() => context.release());
    return {
      width: image.width,
      height: image.height,
      transform({ left, top, width, height }, size) {
        const next = ImageManipulator.manipulate(image);
        next.crop({ originX: left, originY: top, width, height });
        // Android resizes bilinearly, which skips pixels unless each step is at most a halving.
        for (let scale = 0.5; width * scale > size.width; scale /= 2)
          next.resize(scaleSize({ width, height }, scale));
        if (width !== size.width || height !== size.height) next.resize(size);
        return renderImage(next);
      },
      async encodeJpeg() {
        const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        return files.readBytes(uri).finally(() => files.remove(uri));
      },
      release: () => image.release(),
    };
  }

  return {
    async pickFromLibrary() {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
      return assets?.[0]?.uri ?? null;
    },
    open: (uri) =>
      renderImage(
        ImageManipulator.manipulate(uri, { maxWidth: MAX_SOURCE_SIDE, maxHeight: MAX_SOURCE_SIDE }),
      ),
    deleteCopy: files.remove,
  };
}
