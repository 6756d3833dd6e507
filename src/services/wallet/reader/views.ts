import { decode as decodeJpeg } from 'jpeg-js';

import type { GrayImage } from '@/core/qr/filters';
import { scaleSize, type Point, type Region } from '@/core/qr/geometry';

import type { NativeImage } from '../ports';

/** A `region` of the source image, resized to `image`. */
export interface View {
  region: Region;
  image: GrayImage;
}

/** Lets the screen respond, and rejects if reading has been cancelled. */
export type YieldToScreen = () => Promise<void>;

/** jpeg-js blocks the JavaScript thread, so a large view is decoded in strips of this size. */
const STRIP_PIXEL_COUNT = 130_000;

/** Green has the most contrast for a red PayMe code, and the least JPEG noise. */
function decodeGreenChannel(jpeg: Uint8Array): Uint8ClampedArray {
  const { data } = decodeJpeg(jpeg, { useTArray: true, formatAsRGBA: false });
  const green = new Uint8ClampedArray(data.length / 3);
  for (let index = green.length - 1; index >= 0; index--) green[index] = data[3 * index + 1]!;
  return green;
}

export async function renderView(
  source: NativeImage,
  region: Region,
  scale: number,
  yieldToScreen: YieldToScreen,
): Promise<View> {
  const { width, height } = scaleSize(region, scale);
  const values = new Uint8ClampedArray(width * height);
  const stripHeight = Math.ceil(STRIP_PIXEL_COUNT / width);
  const resized = await source.transform(region, { width, height });
  try {
    for (let top = 0; top < height; top += stripHeight) {
      const size = { width, height: Math.min(stripHeight, height - top) };
      const strip = await resized.transform({ left: 0, top, ...size }, size);
      const jpeg = await strip.encodeJpeg().finally(() => strip.release());
      values.set(decodeGreenChannel(jpeg), top * width);
      await yieldToScreen();
    }
  } finally {
    resized.release();
  }
  return { region, image: { values, width, height } };
}

export function toSourcePoint({ region, image }: View, { x, y }: Point): Point {
  return {
    x: region.left + (x * region.width) / image.width,
    y: region.top + (y * region.height) / image.height,
  };
}
