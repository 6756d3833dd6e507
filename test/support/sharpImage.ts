import sharp, { type Sharp } from 'sharp';

import type { NativeImage } from '@/services/wallet/ports';

async function renderImage(pipeline: Sharp): Promise<NativeImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const load = (): Sharp => sharp(data, { raw: { width, height, channels } });
  return {
    width,
    height,
    transform: (region, size) =>
      renderImage(
        load()
          .extract(region)
          .resize({ ...size, fit: 'fill' }),
      ),
    encodeJpeg: () => load().jpeg({ quality: 90 }).toBuffer(),
    release() {},
  };
}

/** Does expo-image-manipulator's work in Node, for a file path or a file's bytes. */
export function openSharpImage(file: string | Uint8Array): Promise<NativeImage> {
  return renderImage(sharp(file).autoOrient().flatten({ background: 'white' }));
}
