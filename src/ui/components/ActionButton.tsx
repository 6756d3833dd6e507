import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { corner, gap, KEY_SIZE, useIsLargeText, usePalette, type PaletteColor } from '@/ui/theme';

import { Glyph } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { fill: 'accent', text: 'onAccent', shape: 'large' },
  secondary: { fill: 'key', text: 'ink', shape: 'block' },
  danger: { fill: 'key', text: 'loss', shape: 'block' },
  pill: { fill: 'key', text: 'ink', shape: 'pill' },
  link: { fill: null, text: 'link', shape: 'bare' },
} as const satisfies Record<
  string,
  { fill: PaletteColor | null; text: PaletteColor; shape: string }
>;

export type ActionVariant = keyof typeof VARIANTS;

interface ActionButtonProps extends Pick<TappableProps, 'style' | 'aria-label' | 'testID'> {
  label: string;
  onPress(): void;
  variant?: ActionVariant;
  icon?: LucideIcon;
  /** Ignores presses and dims the button. */
  disabled?: boolean;
  /** Ignores presses without dimming, so that a quick action does not flicker. */
  isBusy?: boolean;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  isBusy,
  style,
  ...tappableProps
}: ActionButtonProps): ReactElement {
  const palette = usePalette();
  const { fill, text, shape } = VARIANTS[variant];
  // Under large text the label needs the whole width.
  const isIconHidden = useIsLargeText() && shape === 'large';
  return (
    <Tappable
      {...tappableProps}
      onPress={() => onPress()}
      disabled={disabled || isBusy}
      style={[
        styles.content,
        styles[shape],
        fill && { backgroundColor: palette[fill] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {icon && !isIconHidden && (
        <Glyph icon={icon} color={text} size={shape === 'large' ? 24 : 20} />
      )}
      <Typography
        variant={shape === 'large' ? 'heading' : 'strong'}
        color={text}
        align="center"
        maxScale={1.6}
      >
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs + 2,
    paddingVertical: gap.xs,
    maxWidth: '100%',
  },
  large: { minHeight: KEY_SIZE, borderRadius: corner.card, paddingHorizontal: gap.lg },
  block: { borderRadius: corner.control, paddingHorizontal: gap.md },
  pill: { borderRadius: corner.pill, paddingHorizontal: gap.lg },
  bare: { paddingHorizontal: gap.xs },
  disabled: { opacity: 0.5 },
});
