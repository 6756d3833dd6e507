import { getOutline, listCandidates, type Candidate } from '@/core/qr/candidates';
import { decodeCandidate, listDimensions } from '@/core/qr/decodeCandidate';
import { decodeWithJsQr, decodeWithZxing, type LocatedCode } from '@/core/qr/decoders';
import { subtractLocalMean, type ContrastImage } from '@/core/qr/filters';
import { locateFinderPatterns, type FinderPattern } from '@/core/qr/finderPatterns';
import { getCentroid, isInsidePolygon, type Point } from '@/core/qr/geometry';

import { estimateDecodeCost, PIXEL_COSTS, type Budget } from './budget';
import { toSourcePoint, type YieldToScreen, type View } from './views';

const MAX_FAILURES_PER_VIEW = 3;
const LIBRARIES = [
  { decode: decodeWithZxing, pixelCost: PIXEL_COSTS.zxing },
  { decode: decodeWithJsQr, pixelCost: PIXEL_COSTS.jsQr },
];

/** What a view shows of codes that could not be decoded in it. */
export interface Leftovers {
  candidates: Candidate[];
  patterns: FinderPattern[];
}

/** Collects the codes of one image from any number of views, decoding each code once. */
export interface Scanner {
  /** Their outlines are in the source image's coordinates. */
  codes: readonly LocatedCode[];
  /** True if any of `points` lies in a code that is already decoded. */
  isDecoded(view: View, ...points: Point[]): boolean;
  /** Locates and straightens each code. `meanRadius` is the threshold's reach in pixels. */
  scanCandidates(view: View, meanRadius: number): Promise<Leftovers>;
  /** Leaves the locating to ZXing and jsQR, which tolerate other kinds of damage. */
  scanWithLibraries(view: View): Promise<void>;
}

export function createScanner(budget: Budget, yieldToScreen: YieldToScreen): Scanner {
  const codes: LocatedCode[] = [];

  function addCode(view: View, { payload, outline }: LocatedCode): void {
    if (isDecoded(view, getCentroid(outline))) return;
    // The next code of the same picture gets a full search too.
    budget.reset();
    codes.push({ payload, outline: outline.map((point) => toSourcePoint(view, point)) });
  }

  const isDecoded: Scanner['isDecoded'] = (view, ...points) =>
    points.some((point) =>
      codes.some(({ outline }) => isInsidePolygon(toSourcePoint(view, point), outline)),
    );

  async function tryDimensions(
    contrast: ContrastImage,
    candidate: Candidate,
  ): Promise<LocatedCode | null> {
    for (const dimension of listDimensions(candidate)) {
      if (!budget.trySpend(estimateDecodeCost(dimension))) break;
      await yieldToScreen();
      const code = decodeCandidate(contrast, candidate, dimension);
      if (code) return { ...code, outline: getOutline(candidate) };
    }
    return null;
  }

  return {
    codes,
    isDecoded,
    async scanCandidates(view, meanRadius) {
      if (!budget.trySpend(PIXEL_COSTS.locate * view.image.values.length))
        return { candidates: [], patterns: [] };
      const contrast = subtractLocalMean(view.image, meanRadius);
      await yieldToScreen();
      const patterns = locateFinderPatterns(contrast).filter((point) => !isDecoded(view, point));
      const failures: Candidate[] = [];
      for (const candidate of listCandidates(contrast, patterns)) {
        if (isDecoded(view, candidate.topLeft, candidate.topRight, candidate.bottomLeft)) continue;
        const code = await tryDimensions(contrast, candidate);
        if (code) addCode(view, code);
        else failures.push(candidate);
        if (failures.length === MAX_FAILURES_PER_VIEW) break;
      }
      return { candidates: failures, patterns };
    },
    async scanWithLibraries(view) {
      for (const { decode, pixelCost } of LIBRARIES) {
        if (!budget.trySpend(pixelCost * view.image.values.length)) break;
        await yieldToScreen();
        const code = decode(view.image);
        if (code) return addCode(view, code);
      }
    },
  };
}
