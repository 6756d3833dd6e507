import type { ContrastImage } from './filters';
import { isFinderModuleSet, type FinderPattern } from './finderPatterns';
import { getCrossProduct, getDistance, scalePolygon, translatePoint, type Point } from './geometry';

/** Three finder patterns that may belong to one code. */
export interface Candidate {
  topLeft: FinderPattern;
  topRight: FinderPattern;
  bottomLeft: FinderPattern;
  /** The estimated number of modules along a side. Not a whole number. */
  dimension: number;
  /** 0 for a perfect code seen from straight ahead. */
  distortion: number;
}

/** Bounds the search, which is cubic in the number of patterns. Four codes have twelve. */
const MAX_PATTERN_COUNT = 24;
const MAX_DISTORTION = 1.6;

function isDarkAt({ values, width }: ContrastImage, { x, y }: Point): boolean {
  return (values[Math.floor(y) * width + Math.floor(x)] ?? 0) < 0;
}

/** The share of wrong modules in three finder patterns. Data that only resembles one has many. */
function getFinderError(
  contrast: ContrastImage,
  patterns: [topLeft: FinderPattern, topRight: FinderPattern, bottomLeft: FinderPattern],
  dimension: number,
): number {
  const [topLeft, topRight, bottomLeft] = patterns;
  const meanModuleSize = (topLeft.moduleSize + topRight.moduleSize + bottomLeft.moduleSize) / 3;
  let errorCount = 0;
  for (const pattern of patterns) {
    const step = pattern.moduleSize / meanModuleSize / (dimension - 7);
    for (let row = -3; row <= 3; row++) {
      const rowCenter = translatePoint(pattern, topLeft, bottomLeft, row * step);
      for (let column = -3; column <= 3; column++) {
        const point = translatePoint(rowCenter, topLeft, topRight, column * step);
        const isSet = isDarkAt(contrast, point) !== pattern.isInverted;
        if (isSet !== isFinderModuleSet(column, row)) errorCount++;
      }
    }
  }
  return errorCount / (patterns.length * 7 * 7);
}

/** The relative error in the number of edges on the timing pattern from `corner` to `end`. */
function getTimingError(
  contrast: ContrastImage,
  [corner, end, across]: [Point, Point, Point],
  dimension: number,
): number {
  const start = translatePoint(corner, corner, across, 3 / (dimension - 7));
  const stepCount = Math.ceil(3 * dimension);
  let edgeCount = 0;
  let wasDark: boolean | undefined;
  for (let step = 0; step <= stepCount; step++) {
    const isDark = isDarkAt(contrast, translatePoint(start, corner, end, step / stepCount));
    if (wasDark === !isDark) edgeCount++;
    wasDark = isDark;
  }
  return Math.min(1, Math.abs(edgeCount / (dimension - 13) - 1));
}

function buildCandidate(
  contrast: ContrastImage,
  topLeft: FinderPattern,
  topRight: FinderPattern,
  bottomLeft: FinderPattern,
): Candidate | null {
  const topLength = getDistance(topLeft, topRight);
  const leftLength = getDistance(topLeft, bottomLeft);
  const sine = getCrossProduct(topLeft, topRight, bottomLeft) / (topLength * leftLength);
  const aspectError = Math.abs(Math.log(topLength / leftLength));
  if (sine < 0.8 || aspectError > 0.6) return null;

  const moduleSizes = [topLeft.moduleSize, topRight.moduleSize, bottomLeft.moduleSize];
  const sizeError = Math.log(Math.max(...moduleSizes) / Math.min(...moduleSizes));
  const dimension =
    topLength / (topLeft.moduleSize + topRight.moduleSize) +
    leftLength / (topLeft.moduleSize + bottomLeft.moduleSize) +
    7;
  if (sizeError > 0.6 || dimension < 18 || dimension > 185) return null;

  const timingError =
    getTimingError(contrast, [topLeft, topRight, bottomLeft], dimension) +
    getTimingError(contrast, [topLeft, bottomLeft, topRight], dimension);
  const finderError = getFinderError(contrast, [topLeft, topRight, bottomLeft], dimension);
  const angleError = Math.acos(Math.min(sine, 1));
  const distortion = angleError + aspectError + sizeError + 0.6 * timingError + 3 * finderError;
  return distortion > MAX_DISTORTION
    ? null
    : { topLeft, topRight, bottomLeft, dimension, distortion };
}

/** Every plausible triple of `patterns`, the least distorted first. */
export function listCandidates(
  contrast: ContrastImage,
  patterns: readonly FinderPattern[],
): Candidate[] {
  const strongest = [...patterns]
    .sort((first, second) => second.rowCount - first.rowCount)
    .slice(0, MAX_PATTERN_COUNT);
  const candidates: Candidate[] = [];
  for (const topLeft of strongest) {
    const others = strongest.filter(
      (pattern) => pattern !== topLeft && pattern.isInverted === topLeft.isInverted,
    );
    for (const topRight of others) {
      for (const bottomLeft of others) {
        if (getCrossProduct(topLeft, topRight, bottomLeft) <= 0) continue;
        const candidate = buildCandidate(contrast, topLeft, topRight, bottomLeft);
        if (candidate) candidates.push(candidate);
      }
    }
  }
  return candidates.sort((first, second) => first.distortion - second.distortion);
}

/** The code's four outer corners, ignoring perspective. */
export function getOutline({ topLeft, topRight, bottomLeft, dimension }: Candidate): Point[] {
  const bottomRight = translatePoint(topRight, topLeft, bottomLeft);
  return scalePolygon([topLeft, topRight, bottomRight, bottomLeft], dimension / (dimension - 7));
}
