/** A taximeter's flag, tilted as it falls, on a 100 × 100 canvas. */
export const LOGO_PATH =
  'M29 68 L48.5 19.5 Q50 16 53.5 17.4 L82 29 Q85.5 30.5 84 34 L76.5 52.5 Q75 56 71.500 54.600 L46.500 44.500 L36 71 Z M31 62 a11 11 0 1 1 -0.010 0 Z';
