import { PerspectiveTransform } from '@zxing/library';

import type { Candidate } from './candidates';
import type { ContrastImage } from './filters';
import { translatePoint, type Point } from './geometry';
import { listNearbyPoints, sampleContrast, selectSharpest, type PointList } from './sampling';

/** The three finder centres and the matching point in the fourth corner. */
interface Anchors {
  topLeft: Point;
  topRight: Point;
  bottomLeft: Point;
  bottomRight: Point;
}

const ANCHOR_NAMES = ['bottomRight', 'topLeft', 'topRight', 'bottomLeft'] as const;
const FINDER_CENTER = 3.5;
/** The fourth anchor is searched this many steps around each estimate. Steps are in modules. */
const SEARCH_STEP_COUNT = 5;
const SEARCH_STEP = 0.7;
const SEARCH_SAMPLE_COUNT = 250;
const REFINEMENT_STEPS = [0.35, 0.25, 0.12];
const REFINEMENT_SAMPLE_COUNT = 500;

/** Up to `maxCount` module centres, in modules, evenly spread and in row order. */
function listModuleCenters(dimension: number, maxCount = Infinity): PointList {
  const count = Math.min(dimension ** 2, maxCount);
  const centers = new Float32Array(2 * count);
  for (let index = 0; index < count; index++) {
    const moduleIndex = Math.floor((index * dimension ** 2) / count);
    centers[2 * index] = (moduleIndex % dimension) + 0.5;
    centers[2 * index + 1] = Math.floor(moduleIndex / dimension) + 0.5;
  }
  return centers;
}

function projectCenters(centers: PointList, anchors: Anchors, dimension: number): PointList {
  const { topLeft, topRight, bottomRight, bottomLeft } = anchors;
  const near = FINDER_CENTER;
  const far = dimension - FINDER_CENTER;
  const points = centers.slice();
  // prettier-ignore
  PerspectiveTransform.quadrilateralToQuadrilateral(
    near, near, far, near, far, far, near, far,
    topLeft.x, topLeft.y, topRight.x, topRight.y,
    bottomRight.x, bottomRight.y, bottomLeft.x, bottomLeft.y,
  ).transformPoints(points);
  return points;
}

/** In perspective, a finder pattern's area falls with the cube of its depth. */
function estimateBottomRight({ topLeft, topRight, bottomLeft }: Candidate): Point {
  const rightDepth = (topLeft.moduleSize / topRight.moduleSize) ** (2 / 3);
  const bottomDepth = (topLeft.moduleSize / bottomLeft.moduleSize) ** (2 / 3);
  const depth = rightDepth + bottomDepth - 1;
  return {
    x: (topRight.x * rightDepth + bottomLeft.x * bottomDepth - topLeft.x) / depth,
    y: (topRight.y * rightDepth + bottomLeft.y * bottomDepth - topLeft.y) / depth,
  };
}

/**
 * The centre of each module in the image, in row order, for a flat code. jsQR and ZXing take the
 * perspective from the alignment pattern, which a PayMe code covers with its logo.
 */
export function fitPerspective(
  contrast: ContrastImage,
  candidate: Candidate,
  dimension: number,
): PointList {
  const { topLeft, topRight, bottomLeft } = candidate;
  const { moduleSize } = topLeft;
  const selectAnchors = (options: Anchors[], centers: PointList): Anchors =>
    selectSharpest(options, (anchors) =>
      sampleContrast(contrast, projectCenters(centers, anchors, dimension)),
    );

  let anchors = selectAnchors(
    [translatePoint(topRight, topLeft, bottomLeft), estimateBottomRight(candidate)]
      .flatMap((point) => listNearbyPoints(point, SEARCH_STEP * moduleSize, SEARCH_STEP_COUNT))
      .map((bottomRight) => ({ topLeft, topRight, bottomLeft, bottomRight })),
    listModuleCenters(dimension, SEARCH_SAMPLE_COUNT),
  );

  const centers = listModuleCenters(dimension, REFINEMENT_SAMPLE_COUNT);
  for (const step of REFINEMENT_STEPS) {
    for (const name of ANCHOR_NAMES) {
      const points = listNearbyPoints(anchors[name], step * moduleSize);
      const options = points.map((point) => ({ ...anchors, [name]: point }));
      anchors = selectAnchors(options, centers);
    }
  }
  return projectCenters(listModuleCenters(dimension), anchors, dimension);
}
