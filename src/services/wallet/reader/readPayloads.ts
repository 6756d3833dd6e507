import { getOutline, type Candidate } from '@/core/qr/candidates';
import { blurImage, invertImage } from '@/core/qr/filters';
import { getBoundingRegion, getDistance, scalePolygon } from '@/core/qr/geometry';

import type { NativeImage } from '../ports';
import { createScanner, type Leftovers } from './scanner';
import { renderView, toSourcePoint, type View } from './views';

/** Views of the whole image, 400, 800 and 1,600 px long for a photo. */
const PASSES = [
  { pixelCount: 120_000, triesFallbacks: true, endProgress: 0.25 },
  { pixelCount: 480_000, triesFallbacks: true, endProgress: 0.6 },
  { pixelCount: 1_920_000, triesFallbacks: false, endProgress: 1 },
];
/** A pass has no fixed number of steps, so each covers this share of what is left of it. */
const PROGRESS_PER_STEP = 0.15;
const MAX_ENLARGEMENT = 2;
const WIDE_MEAN_RADIUS = 24;
const NARROW_MEAN_RADIUS = 8;

const MAX_CLOSE_UPS_PER_PASS = 2;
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

/** Resolves to the distinct payloads of the QR codes in `source`. Rejects once `signal` aborts. */
export async function readPayloads(
  source: NativeImage,
  { signal, onProgress, isExpected = () => true }: ReadOptions = {},
): Promise<string[]> {
  let progress = 0;
  let passEnd = 0;
  async function checkpoint(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) throw new Error('QR reading was aborted');
    progress += (passEnd - progress) * PROGRESS_PER_STEP;
    onProgress?.(progress);
  }
  const scanner = createScanner(checkpoint);
  const listPayloads = (): string[] => scanner.codes.flatMap(({ payload }) => payload ?? []);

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
    const rendered = (await renderView(source, region, scale, checkpoint)).image;
    const image = candidate.topLeft.isInverted ? invertImage(rendered) : rendered;
    await runUntilDecoded([
      () => scanner.scanCandidates({ region, image }, WIDE_MEAN_RADIUS),
      () => scanner.scanWithLibraries({ region, image }),
      () => scanner.scanCandidates({ region, image: blurImage(image, 1) }, NARROW_MEAN_RADIUS),
    ]);
  }

  async function scanCloseUps(view: View, candidates: Candidate[]): Promise<void> {
    let failureCount = 0;
    for (const candidate of candidates) {
      const corners = [candidate.topLeft, candidate.topRight, candidate.bottomLeft];
      if (failureCount === MAX_CLOSE_UPS_PER_PASS || scanner.isDecoded(view, ...corners)) continue;
      await scanCloseUp(view, candidate);
      if (!scanner.isDecoded(view, ...corners)) failureCount++;
    }
  }

  function mayHideAnotherCode(view: View, scale: number, { patterns }: Leftovers): boolean {
    const sides = scanner.codes.map(({ outline }) => getDistance(outline[0]!, outline[1]!) * scale);
    const strayPatterns = patterns.filter(
      (pattern) => pattern.rowCount >= 4 && !scanner.isDecoded(view, pattern),
    );
    return Math.min(...sides) < MIN_CLEAR_SIDE || strayPatterns.length >= 2;
  }

  const region = { left: 0, top: 0, width: source.width, height: source.height };
  for (const { pixelCount, triesFallbacks, endProgress } of PASSES) {
    passEnd = endProgress;
    const scale = Math.min(Math.sqrt(pixelCount / (source.width * source.height)), MAX_ENLARGEMENT);
    const view = await renderView(source, region, scale, checkpoint);
    const leftovers = await scanner.scanCandidates(view, WIDE_MEAN_RADIUS);
    await scanCloseUps(view, leftovers.candidates);
    const isComplete = (): boolean =>
      listPayloads().some(isExpected) && !mayHideAnotherCode(view, scale, leftovers);

    if (triesFallbacks && !isComplete()) {
      await runUntilDecoded([
        () => scanner.scanCandidates(view, NARROW_MEAN_RADIUS),
        () => scanner.scanWithLibraries(view),
      ]);
    }
    // An enlarged view already shows all the detail that the source has.
    if (isComplete() || scale > 1.2) break;
  }
  return [...new Set(listPayloads())];
}
