const FLAG = 'M37 38.5L44 13.5q.6-2 2.5-1.4L71 19l-8 6 3.5 9.3L44.8 28.3L42 38.5Z';
const CAR =
  'M36 38h28q4.5 0 6 4l4.5 12q5.5 1.5 5.5 7v20q0 3-3 3h-6q-3 0-3-3v-4H32v4q0 3-3 3h-6q-3 0-3-3V61q0-5.5 5.5-7L30 42q1.5-4 6-4Z';
// These run anticlockwise, which cuts them out of `CAR` under the default fill rule.
const WINDSCREEN = 'M36 44l-3.7 10h35.4L64 44Z';
const HEADLIGHTS = [27, 64].map((x) => `M${x} 65.5a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0-9 0Z`);

/** A taxi under a falling flag, on a 100 × 100 canvas. Run `npm run icons` after a change. */
export const LOGO_PATH = [FLAG, CAR, WINDSCREEN, ...HEADLIGHTS].join(' ');
