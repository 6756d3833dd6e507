import type { ContrastImage } from './filters';
import { getCentroid, type Point } from './geometry';
import {
  listNearbyPoints,
  NO_OFFSET,
  sampleContrast,
  selectSharpest,
  type PointList,
} from './sampling';

/** All three are in modules. */
const BLOCK_SIZE = 3;
const BLOCK_MARGIN = 2;
const OFFSET_STEPS = [0.25, 0.15];

/** The blocks of a code, the nearest to a finder pattern first. */
function listBlocks(blockCount: number): Point[] {
  const last = blockCount - 1;
  const getFinderDistance = ({ x, y }: Point): number =>
    Math.min(Math.hypot(x, y), Math.hypot(last - x, y), Math.hypot(x, last - y));
  return Array.from({ length: blockCount ** 2 }, (_, index) => ({
    x: index % blockCount,
    y: Math.floor(index / blockCount),
  })).sort((first, second) => getFinderDistance(first) - getFinderDistance(second));
}

function listModuleIndexes(block: Point, margin: number, dimension: number): number[] {
  const getStart = (position: number): number => Math.max(0, position * BLOCK_SIZE - margin);
  const getEnd = (position: number): number =>
    Math.min(dimension, (position + 1) * BLOCK_SIZE + margin);
  const indexes: number[] = [];
  for (let row = getStart(block.y); row < getEnd(block.y); row++) {
    for (let column = getStart(block.x); column < getEnd(block.x); column++)
      indexes.push(row * dimension + column);
  }
  return indexes;
}

/**
 * Moves `flatCenters` to follow a creased card or a sticker on a curved seat. Each block starts
 * from its neighbours' offset, so that it cannot lock on to the next module along.
 */
export function fitCurvature(
  contrast: ContrastImage,
  flatCenters: PointList,
  moduleSize: number,
): PointList {
  const dimension = Math.sqrt(flatCenters.length / 2);
  const blockCount = Math.ceil(dimension / BLOCK_SIZE);
  const offsets = Array.from({ length: blockCount }, (): Point[] => []);
  const centers = flatCenters.slice();

  for (const block of listBlocks(blockCount)) {
    const known = listNearbyPoints(block, 1, 2).flatMap(({ x, y }) => offsets[y]?.[x] ?? []);
    const points = Float32Array.from(
      listModuleIndexes(block, BLOCK_MARGIN, dimension).flatMap((index) => [
        flatCenters[2 * index]!,
        flatCenters[2 * index + 1]!,
      ]),
    );
    let offset = known.length > 0 ? getCentroid(known) : NO_OFFSET;
    for (const step of OFFSET_STEPS) {
      offset = selectSharpest(listNearbyPoints(offset, step * moduleSize), (option) =>
        sampleContrast(contrast, points, option),
      );
    }
    offsets[block.y]![block.x] = offset;
    for (const index of listModuleIndexes(block, 0, dimension)) {
      centers[2 * index]! += offset.x;
      centers[2 * index + 1]! += offset.y;
    }
  }
  return centers;
}
