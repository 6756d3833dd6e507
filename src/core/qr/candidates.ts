import type { ContrastImage } from './filters';
import type { FinderPattern } from './finderPatterns';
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
const MAX_DISTORTION = 1.3;

/** How far the number of edges on the timing pattern from `corner` to `end` is from its due. */
function getTimingError(
  { values, width }: ContrastImage,
  [corner, end, across]: [Point, Point, Point],
  dimension: number,
): number {
  const start = translatePoint(corner, corner, across, 3 / (dimension - 7));
  const stepCount = Math.ceil(3 * dimension);
  let edgeCount = 0;
  let wasDark: boolean | undefined;
  for (let step = 0; step <= stepCount; step++) {
    const { x, y } = translatePoint(start, corner, end, step / stepCount);
    const isDark = (values[Math.floor(y) * width + Math.floor(x)] ?? 0) < 0;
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
  const distortion = Math.acos(Math.min(sine, 1)) + aspectError + sizeError + 0.6 * timingError;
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
