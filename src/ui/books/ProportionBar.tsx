import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { usePalette, type PaletteColor } from '@/ui/theme';

const HEIGHT = 8;

interface ProportionBarProps {
  /** Clamped to the range from 0 to 1. */
  fraction: number;
  color: PaletteColor;
}

/** Decorative: the text beside it gives the same figure. */
export function ProportionBar({ fraction, color }: ProportionBarProps): ReactElement {
  const palette = usePalette();
  const percent = 100 * Math.min(1, Math.max(0, fraction));
  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={palette.key} />
        <Rect
          width={`${percent.toFixed(1)}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={palette[color]}
        />
      </Svg>
    </View>
  );
}
