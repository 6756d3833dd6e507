import type { ContrastImage } from './filters';
import type { Point } from './geometry';

/** Image coordinates as x, y pairs. */
export type PointList = Float32Array;

export const NO_OFFSET: Point = { x: 0, y: 0 };

/** The interpolated contrast at each of `points`, or 0 outside the image. */
export function sampleContrast(
  { values, width, height }: ContrastImage,
  points: PointList,
  { x: offsetX, y: offsetY }: Point = NO_OFFSET,
): Int16Array {
  const samples = new Int16Array(points.length / 2);
  for (let index = samples.length - 1; index >= 0; index--) {
    const x = points[2 * index]! + offsetX - 0.5;
    const y = points[2 * index + 1]! + offsetY - 0.5;
    if (!(x > -1 && y > -1 && x < width && y < height)) continue;
    const column = x | 0;
    const row = y | 0;
    const upper = row * width + column;
    const lower = row + 1 < height ? upper + width : upper;
    const next = column + 1 < width ? 1 : 0;
    const top = values[upper]! + (values[upper + next]! - values[upper]!) * (x - column);
    const bottom = values[lower]! + (values[lower + next]! - values[lower]!) * (x - column);
    samples[index] = top + (bottom - top) * (y - row);
  }
  return samples;
}

/** The option whose samples have the most contrast, as they do at the centres of modules. */
export function selectSharpest<Option>(
  options: readonly Option[],
  sample: (option: Option) => Int16Array,
): Option {
  const scores = options.map((option) =>
    sample(option).reduce((sum, value) => (value < 0 ? sum - value : sum + value), 0),
  );
  return options[scores.indexOf(Math.max(...scores))]!;
}

/** `center`, then the points of a grid of `step` that lie within `stepCount` steps of it. */
export function listNearbyPoints(center: Point, step: number, stepCount = 1): Point[] {
  const points = [center];
  for (let row = -stepCount; row <= stepCount; row++) {
    for (let column = -stepCount; column <= stepCount; column++) {
      const distance = Math.hypot(row, column);
      if (distance > 0 && distance <= stepCount)
        points.push({ x: center.x + column * step, y: center.y + row * step });
    }
  }
  return points;
}
