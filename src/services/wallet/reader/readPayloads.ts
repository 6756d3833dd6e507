import { getOutline, type Candidate } from '@/core/qr/candidates';
import { blurImage, invertImage, liftShadows } from '@/core/qr/filters';
import {
  getBoundingRegion,
  getDistance,
  scalePolygon,
  type Region,
  type Size,
} from '@/core/qr/geometry';

import type { NativeImage } from '../ports';
import { createBudget, PIXEL_COSTS } from './budget';
import { createScanner, type Leftovers } from './scanner';
import { renderView, toSourcePoint, type View } from './views';

/** Views of the whole image, by their long side in pixels. */
const PASSES = [
  { side: 400, triesFallbacks: true, endProgress: 0.3 },
  { side: 800, triesFallbacks: true, endProgress: 0.6 },
  { side: 1600, triesFallbacks: false, endProgress: 1 },
];
const BUDGET_REFERENCE_SIDE = 1024;
/** A phone screen's. A narrower image, such as a scrolling screenshot, gets as many pixels. */
const MIN_ASPECT_RATIO = 0.45;
/** A pass has no fixed number of steps, so each covers this share of what is left of it. */
const PROGRESS_PER_STEP = 0.15;
const MAX_ENLARGEMENT = 2;
const WIDE_MEAN_RADIUS = 24;
/** Follows the edge of a hard shadow more closely, but breaks up large modules. */
const NARROW_MEAN_RADIUS = 8;

const MAX_FAILED_CLOSE_UPS = 2;
const CLOSE_UP_MARGIN = 1.35;
const CLOSE_UP_MODULE_SIZE = 5;
const MAX_CLOSE_UP_SIDE = 700;

/** Beside a code with a shorter side than this, in pixels of the view, a denser one can go unseen. */
const MIN_CLEAR_SIDE = 85;

export interface ReadOptions {
  signal?: AbortSignal;
  /** Gets the fraction of the longest possible search that is done. */
  onProgress?(fraction: number): void;
  /** The search goes on past codes for which this returns false. */
  isExpected?(payload: string): boolean;
}

function countViewPixels({ width, height }: Size, side: number): number {
  return side ** 2 * Math.max(Math.min(width / height, height / width), MIN_ASPECT_RATIO);
}

/** Resolves to the distinct payloads of the QR codes in `source`. Rejects once `signal` aborts. */
export async function readPayloads(
  source: NativeImage,
  { signal, onProgress, isExpected = () => true }: ReadOptions = {},
): Promise<string[]> {
  let progress = 0;
  let targetProgress = 0;
  async function yieldToScreen(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new Error('QR reading was aborted');
    progress += (targetProgress - progress) * PROGRESS_PER_STEP;
    onProgress?.(progress);
  }
  const budget = createBudget(countViewPixels(source, BUDGET_REFERENCE_SIDE));
  const scanner = createScanner(budget, yieldToScreen);
  const listPayloads = (): string[] => scanner.codes.flatMap(({ payload }) => payload ?? []);

  async function renderWithinBudget(region: Region, scale: number): Promise<View | null> {
    const cost = PIXEL_COSTS.jpeg * region.width * region.height * scale ** 2;
    return budget.trySpend(cost) ? renderView(source, region, scale, yieldToScreen) : null;
  }

  async function runUntilDecoded(attempts: (() => Promise<unknown>)[]): Promise<void> {
    const codeCount = scanner.codes.length;
    for (const attempt of attempts) if (scanner.codes.length === codeCount) await attempt();
  }

  /** Crops the source around `candidate`, at the resolution that its modules need. */
  async function scanCloseUp(view: View, candidate: Candidate): Promise<void> {
    const outline = getOutline(candidate).map((point) => toSourcePoint(view, point));
    const region = getBoundingRegion(scalePolygon(outline, CLOSE_UP_MARGIN), source);
    const scale = Math.min(
      (CLOSE_UP_MODULE_SIZE * candidate.dimension) / getDistance(outline[0]!, outline[1]!),
      MAX_CLOSE_UP_SIDE / Math.max(region.width, region.height),
    );
    const closeUp = await renderWithinBudget(region, scale);
    if (!closeUp) return;
    const image = candidate.topLeft.isInverted ? invertImage(closeUp.image) : closeUp.image;
    await runUntilDecoded([
      () => scanner.scanCandidates({ region, image }, WIDE_MEAN_RADIUS),
      () => scanner.scanWithLibraries({ region, image }),
      () =>
        scanner.scanCandidates(
          { region, image: liftShadows(blurImage(image, 1)) },
          NARROW_MEAN_RADIUS,
        ),
    ]);
  }

  async function scanWithCloseUps(view: View, meanRadius: number): Promise<Leftovers> {
    const leftovers = await scanner.scanCandidates(view, meanRadius);
    let failureCount = 0;
    for (const candidate of leftovers.candidates) {
      const corners = [candidate.topLeft, candidate.topRight, candidate.bottomLeft];
      if (failureCount === MAX_FAILED_CLOSE_UPS || scanner.isDecoded(view, ...corners)) continue;
      await scanCloseUp(view, candidate);
      if (!scanner.isDecoded(view, ...corners)) failureCount++;
    }
    return leftovers;
  }

  function mayHideAnotherCode(view: View, scale: number, { patterns }: Leftovers): boolean {
    const sides = scanner.codes.map(({ outline }) => getDistance(outline[0]!, outline[1]!) * scale);
    const clearPatterns = patterns.filter(
      ({ rowCount, moduleSize }) => rowCount >= Math.max(4, 2 * moduleSize),
    );
    return (
      Math.min(...sides) < MIN_CLEAR_SIDE ||
      clearPatterns.some((pattern) => !scanner.isDecoded(view, pattern))
    );
  }

  const { width, height } = source;
  for (const { side, triesFallbacks, endProgress } of PASSES) {
    targetProgress = endProgress;
    const fittingScale = Math.sqrt(countViewPixels(source, side) / (width * height));
    const scale = Math.min(fittingScale, MAX_ENLARGEMENT);
    const view = await renderWithinBudget({ left: 0, top: 0, width, height }, scale);
    if (!view) break;
    const leftovers = await scanWithCloseUps(view, WIDE_MEAN_RADIUS);
    const isComplete = (): boolean =>
      listPayloads().some(isExpected) && !mayHideAnotherCode(view, scale, leftovers);

    if (triesFallbacks && !isComplete()) {
      await runUntilDecoded([
        () => scanWithCloseUps({ ...view, image: liftShadows(view.image) }, NARROW_MEAN_RADIUS),
        () => scanner.scanWithLibraries(view),
      ]);
    }
    // An enlarged view already shows all the detail that the source has.
    if (isComplete() || scale > 1.2) break;
  }
  return [...new Set(listPayloads())];
}
