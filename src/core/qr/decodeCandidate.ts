import type { Candidate } from './candidates';
import { fitCurvature } from './curvature';
import { decodeModules, type DecodedCode } from './decoders';
import type { ContrastImage } from './filters';
import { fitPerspective } from './perspective';
import { sampleContrast, type PointList } from './sampling';

/** Fits the contrast of real pictures into the range of a gray image. */
const CONTRAST_GAIN = 0.75;

/** The valid dimensions (21, 25 … 177) near the candidate's estimate, the nearest first. */
export function listDimensions({ dimension: estimate, topLeft, distortion }: Candidate): number[] {
  const nearest = 4 * Math.round((estimate - 1) / 4) + 1;
  // Small modules and a slanted view both make the estimate rougher.
  const maxError = 2 + estimate * (0.02 + 0.08 / topLeft.moduleSize + 0.03 * distortion);
  return [nearest, nearest - 4, nearest + 4, nearest - 8, nearest + 8]
    .filter((value) => value >= 21 && value <= 177 && Math.abs(value - estimate) <= maxError)
    .sort((first, second) => Math.abs(first - estimate) - Math.abs(second - estimate));
}

/** Straightens the candidate to `dimension` modules a side and decodes it, flat and then curved. */
export function decodeCandidate(
  contrast: ContrastImage,
  candidate: Candidate,
  dimension: number,
): DecodedCode | null {
  const { isInverted, moduleSize } = candidate.topLeft;
  const gain = isInverted ? -CONTRAST_GAIN : CONTRAST_GAIN;
  const decodeCenters = (centers: PointList): DecodedCode | null => {
    const samples = sampleContrast(contrast, centers);
    const values = Uint8ClampedArray.from(samples, (sample) => 128 + gain * sample);
    return decodeModules({ values, width: dimension, height: dimension });
  };
  const flatCenters = fitPerspective(contrast, candidate, dimension);
  return (
    decodeCenters(flatCenters) ?? decodeCenters(fitCurvature(contrast, flatCenters, moduleSize))
  );
}
