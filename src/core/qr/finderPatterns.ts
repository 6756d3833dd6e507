import type { ContrastImage, Plane } from './filters';
import type { Point } from './geometry';

/** One of the three concentric squares at a QR code's corners. The point is its centre. */
export interface FinderPattern extends Point {
  moduleSize: number;
  /** Light on dark. */
  isInverted: boolean;
  /** How many pixel rows confirmed it. */
  rowCount: number;
}

/** 1 is dark and 0 is light. */
type BitImage = Plane<Uint8Array>;

/** A smaller contrast is sensor or JPEG noise. */
const NOISE_LEVEL = 5;
const FINDER_MODULE_COUNT = 7;
/** In modules. */
const AXIS_TOLERANCE = 0.75;
const DIAGONAL_TOLERANCE = 1;

/** `column` and `row` count modules from the pattern's centre. Its separator, at 4, is clear. */
export function isFinderModuleSet(column: number, row: number): boolean {
  const ring = Math.max(Math.abs(column), Math.abs(row));
  return ring < 2 || ring === 3;
}

/** A pixel within the noise level repeats the one before it, so that flat areas have no edges. */
function binarizeImage({ values, width, height }: ContrastImage): BitImage {
  const pixelCount = values.length;
  const bits = new Uint8Array(pixelCount);
  let bit = 0;
  for (let index = 0; index < pixelCount; index++) {
    const contrast = values[index]!;
    if (contrast > NOISE_LEVEL) bit = 0;
    else if (contrast < -NOISE_LEVEL) bit = 1;
    bits[index] = bit;
  }
  return { values: bits, width, height };
}

/**
 * Tests the five runs between `edges[start]` and `edges[start + 5]` for the ratio 1:1:3:1:1. Runs
 * are compared in pairs, whose length is the same however far ink or glare has spread.
 */
function hasFinderRatio(edges: ArrayLike<number>, start: number, tolerance: number): boolean {
  const moduleSize = (edges[start + 5]! - edges[start]!) / FINDER_MODULE_COUNT;
  if (edges[start + 3]! - edges[start + 2]! < 1.9 * moduleSize) return false;
  const maxError = tolerance * moduleSize;
  return (
    Math.abs(edges[start + 2]! - edges[start]! - 2 * moduleSize) <= maxError &&
    Math.abs(edges[start + 3]! - edges[start + 1]! - 4 * moduleSize) <= maxError &&
    Math.abs(edges[start + 4]! - edges[start + 2]! - 4 * moduleSize) <= maxError &&
    Math.abs(edges[start + 5]! - edges[start + 3]! - 2 * moduleSize) <= maxError
  );
}

/** The step counts from `origin` to the next three edges. The image's border counts as one. */
function findEdges(bits: BitImage, origin: Point, stepX: number, stepY: number): number[] {
  const { values, width, height } = bits;
  const edges: number[] = [];
  let x = Math.floor(origin.x);
  let y = Math.floor(origin.y);
  let bit = values[y * width + x];
  for (let stepCount = 0.5; edges.length < 3; stepCount++) {
    x += stepX;
    y += stepY;
    if (x < 0 || y < 0 || x >= width || y >= height) return [...edges, stepCount];
    if (values[y * width + x] === bit) continue;
    bit = values[y * width + x];
    edges.push(stepCount);
  }
  return edges;
}

/** The centre and length of a finder pattern on the line through `origin`, if there is one. */
function measureCrossing(
  bits: BitImage,
  origin: Point,
  stepX: number,
  stepY: number,
): (Point & { length: number }) | null {
  const backward = findEdges(bits, origin, -stepX, -stepY).map((stepCount) => -stepCount);
  const edges = [...backward.reverse(), ...findEdges(bits, origin, stepX, stepY)];
  const tolerance = stepX !== 0 && stepY !== 0 ? DIAGONAL_TOLERANCE : AXIS_TOLERANCE;
  if (edges.length < 6 || !hasFinderRatio(edges, 0, tolerance)) return null;
  const offset = edges.reduce((sum, edge) => sum + edge) / edges.length;
  return {
    x: Math.floor(origin.x) + 0.5 + offset * stepX,
    y: Math.floor(origin.y) + 0.5 + offset * stepY,
    // Between the middles of the outer runs, which is six modules.
    length: ((edges[5]! + edges[4]! - edges[1]! - edges[0]!) / 2) * Math.hypot(stepX, stepY),
  };
}

function confirmPattern(bits: BitImage, origin: Point): FinderPattern | null {
  const vertical = measureCrossing(bits, origin, 0, 1);
  const horizontal = vertical && measureCrossing(bits, vertical, 1, 0);
  if (!vertical || !horizontal) return null;
  const diagonals = [1, -1].flatMap((stepY) => measureCrossing(bits, horizontal, 1, stepY) ?? []);
  if (diagonals.length === 0 || Math.abs(Math.log2(vertical.length / horizontal.length)) > 1)
    return null;

  // Of the axes and the diagonals, the shorter pair is nearer to square with the code.
  const axisLength = (vertical.length + horizontal.length) / 2;
  const diagonalLength = diagonals.reduce((sum, { length }) => sum + length, 0) / diagonals.length;
  return {
    x: horizontal.x,
    y: vertical.y,
    moduleSize: Math.min(axisLength, diagonalLength) / (FINDER_MODULE_COUNT - 1),
    isInverted: bits.values[origin.y * bits.width + Math.floor(origin.x)] === 0,
    rowCount: 1,
  };
}

/**
 * Finds every finder pattern of either polarity. jsQR and ZXing each keep only their best three,
 * which on a card with two codes are seldom from the same code.
 */
export function locateFinderPatterns(contrast: ContrastImage): FinderPattern[] {
  const bits = binarizeImage(contrast);
  const { values, width, height } = bits;
  const patterns: FinderPattern[] = [];
  const edges = new Int32Array(width + 1);

  function addCrossing(origin: Point): void {
    const pattern = confirmPattern(bits, origin);
    if (!pattern) return;
    const known = patterns.findLast(
      ({ x, y, moduleSize }) =>
        Math.abs(x - pattern.x) < 2 * moduleSize && Math.abs(y - pattern.y) < 2 * moduleSize,
    );
    if (known) known.rowCount++;
    else patterns.push(pattern);
  }

  for (let y = 0; y < height; y++) {
    const offset = y * width;
    let edgeCount = 1;
    let bit = values[offset];
    for (let x = 1; x < width; x++) {
      if (values[offset + x] === bit) continue;
      bit = values[offset + x];
      edges[edgeCount++] = x;
    }
    edges[edgeCount++] = width;
    for (let start = 0; start + 5 < edgeCount; start++) {
      if (hasFinderRatio(edges, start, AXIS_TOLERANCE))
        addCrossing({ x: (edges[start + 2]! + edges[start + 3]!) / 2, y });
    }
  }
  // The centre of a real pattern is three modules high, so many rows cross it.
  return patterns.filter(({ rowCount, moduleSize }) => rowCount >= Math.max(2, 0.7 * moduleSize));
}
