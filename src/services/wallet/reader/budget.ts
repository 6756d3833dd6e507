/** Work a pixel, in proportion to the times measured under `node --jitless`. */
export const PIXEL_COSTS = { jpeg: 2, locate: 1, zxing: 1, jsQr: 2 };

/** The limit, in passes of jpeg-js and jsQR over the reference view. */
const MAX_REFERENCE_PASSES = 3.7;

/** The work of straightening and decoding a code of `dimension` modules a side, if it fails. */
export function estimateDecodeCost(dimension: number): number {
  return 90_000 + 75 * dimension ** 2;
}

/**
 * Limits the search in a picture whose code is beyond reading. It counts work and not time, so that
 * a slow phone reads the same codes as a fast one.
 */
export interface Budget {
  /** Returns false, and spends nothing, if `cost` exceeds what is left. */
  trySpend(cost: number): boolean;
  reset(): void;
}

export function createBudget(referencePixelCount: number): Budget {
  const limit = MAX_REFERENCE_PASSES * referencePixelCount * (PIXEL_COSTS.jpeg + PIXEL_COSTS.jsQr);
  let spent = 0;
  return {
    trySpend(cost) {
      if (spent + cost > limit) return false;
      spent += cost;
      return true;
    },
    reset() {
      spent = 0;
    },
  };
}
