import {
  BinaryBitmap,
  DecodeHintType,
  HybridBinarizer,
  QRCodeReader,
  ResultMetadataType,
  RGBLuminanceSource,
  type Result,
} from '@zxing/library';
import jsQR from 'jsqr';

import { sharpenImage, thresholdImage, type GrayImage } from './filters';
import { isFinderModuleSet } from './finderPatterns';
import { scalePolygon, translatePoint, type Point } from './geometry';

export interface DecodedCode {
  /** Null for a code that could not be redrawn with the same bytes. */
  payload: string | null;
}

export interface LocatedCode extends DecodedCode {
  outline: Point[];
}

/** Sharpening undoes the bleed between modules in a blurred or small picture. */
const MODULE_FILTERS = [
  { sharpening: 0.5, thresholdRadius: 6 },
  { sharpening: 2, thresholdRadius: 4 },
  { sharpening: 0, thresholdRadius: 2 },
];

/** Null unless the text encodes back to the same `bytes`. */
function decodeUtf8(bytes: Uint8Array): string | null {
  const text = new TextDecoder().decode(bytes);
  return new TextEncoder().encode(text).join() === bytes.join() ? text : null;
}

/** ZXing converts other character sets, and reads one part of a multi-part message as a whole. */
function getExactPayload(result: Result): string | null {
  const metadata = result.getResultMetadata();
  if (metadata.has(ResultMetadataType.STRUCTURED_APPEND_SEQUENCE)) return null;
  const byteSegments = (metadata.get(ResultMetadataType.BYTE_SEGMENTS) ?? []) as Uint8Array[];
  let remainder = result.getText();
  for (const segment of byteSegments.map(decodeUtf8)) {
    if (segment === null || !remainder.includes(segment)) return null;
    remainder = remainder.replace(segment, '');
  }
  return /^[ -~]*$/.test(remainder) ? result.getText() : null;
}

function runZxing({ values, width, height }: GrayImage, hint: DecodeHintType): Result | null {
  const source = new RGBLuminanceSource(values, width, height);
  const hints = new Map<DecodeHintType, unknown>([
    [hint, true],
    [DecodeHintType.CHARACTER_SET, 'UTF-8'],
  ]);
  try {
    const result = new QRCodeReader().decode(new BinaryBitmap(new HybridBinarizer(source)), hints);
    return result.getText() === '' ? null : result;
  } catch {
    // ZXing throws for every image that it cannot decode.
    return null;
  }
}

export function decodeWithZxing(image: GrayImage): LocatedCode | null {
  const result = runZxing(image, DecodeHintType.TRY_HARDER);
  if (!result) return null;
  const [bottomLeft, topLeft, topRight] = result
    .getResultPoints()
    .map((point) => ({ x: point.getX(), y: point.getY() })) as [Point, Point, Point];
  const centers = [topLeft, topRight, translatePoint(topRight, topLeft, bottomLeft), bottomLeft];
  return { payload: getExactPayload(result), outline: scalePolygon(centers, 1.25) };
}

export function decodeWithJsQr({ values, width, height }: GrayImage): LocatedCode | null {
  const pixels = new Uint32Array(values).map((value) => value * 0x01010101);
  const result = jsQR(new Uint8ClampedArray(pixels.buffer), width, height, {
    inversionAttempts: 'dontInvert',
  });
  if (!result || result.binaryData.length === 0) return null;
  const { topLeftCorner, topRightCorner, bottomRightCorner, bottomLeftCorner } = result.location;
  return {
    // `result.data` silently leaves out any segment that is not UTF-8.
    payload: decodeUtf8(Uint8Array.from(result.binaryData)),
    outline: [topLeftCorner, topRightCorner, bottomRightCorner, bottomLeftCorner],
  };
}

/** ZXing measures a bare grid by its left-hand finder patterns, which a styled code rounds off. */
function repaintFinderPatterns({ values, width }: GrayImage): void {
  for (let y = 0; y < 8; y++) {
    for (let x = 0; x < 8; x++) {
      const value = isFinderModuleSet(x - 3, y - 3) ? 0 : 255;
      values[y * width + x] = value;
      values[(width - 1 - y) * width + x] = value;
    }
  }
}

/** Decodes an image of one pixel a module. */
export function decodeModules(modules: GrayImage): DecodedCode | null {
  for (const { sharpening, thresholdRadius } of MODULE_FILTERS) {
    const grid = thresholdImage(sharpenImage(modules, sharpening), thresholdRadius);
    repaintFinderPatterns(grid);
    const result = runZxing(grid, DecodeHintType.PURE_BARCODE);
    if (result) return { payload: getExactPayload(result) };
  }
  return null;
}
