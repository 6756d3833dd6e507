import { createContext, use } from 'react';

import type { TaxiType } from '@/core/contract/vehicle';

const light = {
  ground: '#F4F2ED',
  card: '#FFFFFF',
  key: '#E9E6DE',
  line: '#D9D5CB',
  ink: '#15202B',
  quiet: '#535E6A',
  link: '#7A5200',
  accent: '#FFC21A',
  onAccent: '#15202B',
  gain: '#136B3C',
  loss: '#B3261E',
  caution: '#6B4700',
  cautionGround: '#FFEFC2',
  onTaxi: '#FFFFFF',
  backdrop: 'rgba(12, 17, 23, 0.55)',
};

export type Palette = typeof light;
export type PaletteColor = keyof Palette;

const dark: Palette = {
  ground: '#0C1117',
  card: '#171F29',
  key: '#232E3B',
  line: '#2F3C4B',
  ink: '#F3F1EA',
  quiet: '#A3AFBC',
  link: '#FFC933',
  accent: '#FFC933',
  onAccent: '#15202B',
  gain: '#62D996',
  loss: '#FF8E82',
  caution: '#FFD666',
  cautionGround: '#3A2F10',
  onTaxi: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.72)',
};

export const PALETTES = { light, dark };

export const TAXI_COLORS: Record<TaxiType, string> = {
  urbanTaxi: '#C8202B',
  ntTaxi: '#17753F',
  lantauTaxi: '#1668B0',
};

export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const corner = { tag: 6, control: 12, card: 16, pill: 999 } as const;

export const TAP_SIZE = 48;
export const KEY_SIZE = 56;

export const FIGURE_FONT = 'BarlowSemiCondensed_600SemiBold';

export const MAX_TEXT_SCALE = 2;

/** `maxScale` limits how far large text enlarges a style that is already large. */
export const TYPE_SCALE = {
  title: { size: 26, leading: 1.25, weight: '700', maxScale: 1.3 },
  heading: { size: 20, leading: 1.3, weight: '700', maxScale: 1.7 },
  strong: { size: 17, leading: 1.35, weight: '700', maxScale: MAX_TEXT_SCALE },
  body: { size: 17, leading: 1.35, weight: '400', maxScale: MAX_TEXT_SCALE },
  captionStrong: { size: 14, leading: 1.35, weight: '700', maxScale: MAX_TEXT_SCALE },
  caption: { size: 14, leading: 1.35, weight: '400', maxScale: MAX_TEXT_SCALE },
  figureSmall: { size: 19, leading: 1.2, weight: 'figure', maxScale: 1.7 },
  figure: { size: 28, leading: 1.15, weight: 'figure', maxScale: 1.3 },
  figureKey: { size: 34, leading: 1.15, weight: 'figure', maxScale: 1.2 },
  figureLarge: { size: 42, leading: 1.1, weight: 'figure', maxScale: 1.15 },
  figureHero: { size: 72, leading: 1.1, weight: 'figure', maxScale: 1 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;

export interface Look {
  scheme: 'light' | 'dark';
  /** The system's font scale times the app's own, from 1 to `MAX_TEXT_SCALE`. */
  textScale: number;
}

export const LookContext = createContext<Look>({ scheme: 'light', textScale: 1 });

export function useLook(): Look {
  return use(LookContext);
}

export function usePalette(): Palette {
  return PALETTES[useLook().scheme];
}

/** True where side-by-side content should stack instead. */
export function useIsLargeText(): boolean {
  return useLook().textScale > 1.3;
}
