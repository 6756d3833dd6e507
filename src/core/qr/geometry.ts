export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Region extends Size {
  left: number;
  top: number;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Moves `point` by `ratio` times the vector from `from` to `to`. */
export function translatePoint(point: Point, from: Point, to: Point, ratio = 1): Point {
  return { x: point.x + (to.x - from.x) * ratio, y: point.y + (to.y - from.y) * ratio };
}

/** Positive if `second` is clockwise from `first` around `origin`, with y pointing down. */
export function getCrossProduct(origin: Point, first: Point, second: Point): number {
  return (
    (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x)
  );
}

/** `polygon` must be convex, and may be wound either way. */
export function isInsidePolygon(point: Point, polygon: readonly Point[]): boolean {
  const sides = polygon.map((vertex, index) =>
    getCrossProduct(vertex, polygon[(index + 1) % polygon.length]!, point),
  );
  return sides.every((side) => side >= 0) || sides.every((side) => side <= 0);
}

export function getCentroid(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

export function scalePolygon(polygon: readonly Point[], factor: number): Point[] {
  const centroid = getCentroid(polygon);
  return polygon.map((vertex) => translatePoint(centroid, centroid, vertex, factor));
}

/** The whole pixels of an image of `size` that cover `points`. */
export function getBoundingRegion(points: readonly Point[], size: Size): Region {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const left = Math.max(0, Math.floor(Math.min(...xs)));
  const top = Math.max(0, Math.floor(Math.min(...ys)));
  return {
    left,
    top,
    width: Math.min(size.width, Math.ceil(Math.max(...xs))) - left,
    height: Math.min(size.height, Math.ceil(Math.max(...ys))) - top,
  };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
