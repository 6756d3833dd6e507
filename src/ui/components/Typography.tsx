import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { useAnnouncement } from '@/ui/interaction/useAnnouncement';
import {
  FIGURE_FONT,
  TYPE_SCALE,
  useLook,
  usePalette,
  type PaletteColor,
  type TextVariant,
} from '@/ui/theme';

/** The font of `variant` at the current text scale. Pair it with `allowFontScaling={false}`. */
export function useFontStyle(variant: TextVariant, maxScale = Infinity): TextStyle {
  const { size, leading, weight, maxScale: variantMaxScale } = TYPE_SCALE[variant];
  const fontSize = Math.round(size * Math.min(useLook().textScale, variantMaxScale, maxScale));
  const face: TextStyle =
    weight === 'figure'
      ? { fontFamily: FIGURE_FONT, fontVariant: ['tabular-nums'] }
      : { fontWeight: weight };
  return { fontSize, lineHeight: Math.round(fontSize * leading), ...face };
}

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: PaletteColor;
  align?: 'left' | 'center' | 'right';
  /** A lower limit on large text, for a label in a fixed-width control. */
  maxScale?: number;
}

export function Typography({
  variant = 'body',
  color = 'ink',
  align,
  maxScale,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const palette = usePalette();
  const font = useFontStyle(variant, maxScale);
  const { role, children } = textProps;
  // On a phone these roles announce nothing by themselves.
  const isLiveRegion = role === 'alert' || role === 'status';
  useAnnouncement(isLiveRegion && typeof children === 'string' ? children : undefined);
  return (
    <Text
      allowFontScaling={false}
      {...textProps}
      style={[font, { color: palette[color], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
