import type { Size } from './geometry';

/** One value a pixel, row by row. */
export interface Plane<Values> extends Size {
  values: Values;
}

/** 0 is black and 255 is white. */
export type GrayImage = Plane<Uint8ClampedArray>;

/** Each pixel's difference from its surroundings: negative is dark and positive is light. */
export type ContrastImage = Plane<Int16Array>;

/** A box blur, at a cost that does not depend on `radius`. */
export function blurImage({ values, width, height }: GrayImage, radius: number): GrayImage {
  const blurred = new Uint8ClampedArray(values.length);
  const columnSums = new Int32Array(width);
  let rowCount = 0;
  const addRow = (y: number, sign: number): void => {
    const offset = y * width;
    for (let x = 0; x < width; x++) columnSums[x]! += sign * values[offset + x]!;
    rowCount += sign;
  };

  for (let y = -radius; y < height; y++) {
    if (y + radius < height) addRow(y + radius, 1);
    if (y > radius) addRow(y - radius - 1, -1);
    if (y < 0) continue;
    const offset = y * width;
    let sum = 0;
    let pixelCount = 0;
    for (let x = -radius; x < width; x++) {
      if (x + radius < width) {
        sum += columnSums[x + radius]!;
        pixelCount += rowCount;
      }
      if (x > radius) {
        sum -= columnSums[x - radius - 1]!;
        pixelCount -= rowCount;
      }
      if (x >= 0) blurred[offset + x] = sum / pixelCount;
    }
  }
  return { values: blurred, width, height };
}

/** Removes shadows and glare that are wider than `radius`. */
export function subtractLocalMean(image: GrayImage, radius: number): ContrastImage {
  const { values } = image;
  const means = blurImage(image, radius).values;
  const contrast = new Int16Array(values.length);
  for (let index = values.length - 1; index >= 0; index--)
    contrast[index] = values[index]! - means[index]!;
  return { ...image, values: contrast };
}

/** An unsharp mask over each pixel's eight neighbours, at half contrast to avoid clipping. */
export function sharpenImage(image: GrayImage, amount: number): GrayImage {
  const detail = subtractLocalMean(image, 1).values;
  const values = image.values.map((value, index) => 64 + (value + amount * detail[index]!) / 2);
  return { ...image, values };
}

/** Black where a pixel is darker than the mean within `radius`, else white. */
export function thresholdImage(image: GrayImage, radius: number): GrayImage {
  const means = blurImage(image, radius).values;
  return {
    ...image,
    values: image.values.map((value, index) => (value < means[index]! ? 0 : 255)),
  };
}

export function invertImage(image: GrayImage): GrayImage {
  return { ...image, values: image.values.map((value) => 255 - value) };
}

/** A square-root curve, after which paper in shadow is nearer to lit paper than to ink. */
export function liftShadows(image: GrayImage): GrayImage {
  const curve = Uint8ClampedArray.from({ length: 256 }, (_, value) => Math.sqrt(255 * value));
  return { ...image, values: image.values.map((value) => curve[value]!) };
}
