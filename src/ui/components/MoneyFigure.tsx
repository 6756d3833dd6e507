import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAmount, type AmountFormat } from '@/core/money';
import { gap, type PaletteColor } from '@/ui/theme';

import { Typography } from './Typography';

/** A longer amount does not fit a 320 dp screen at the hero size. */
const MAX_HERO_LENGTH = 5;

interface MoneyFigureProps extends AmountFormat {
  amountHkd: number;
  isHero?: boolean;
  color?: PaletteColor;
  testID?: string;
}

/** The main figure of a screen or card: a small `HK$` and a large amount. */
export function MoneyFigure({
  amountHkd,
  isHero,
  color,
  fixedDecimal,
  testID,
}: MoneyFigureProps): ReactElement {
  const digits = formatAmount(Math.abs(amountHkd), { fixedDecimal });
  const fitsHero = isHero && digits.length <= MAX_HERO_LENGTH;
  const isNegative = amountHkd < 0;
  return (
    <View accessible style={styles.figure} testID={testID}>
      <Typography
        variant={fitsHero ? 'figure' : 'figureSmall'}
        color={isNegative ? 'loss' : 'quiet'}
        maxScale={1.2}
        style={styles.part}
      >
        {isNegative ? '−HK$' : 'HK$'}
      </Typography>
      <Typography
        variant={fitsHero ? 'figureHero' : 'figureLarge'}
        color={color ?? (isNegative ? 'loss' : 'ink')}
        style={styles.part}
      >
        {digits}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: gap.xs },
  part: { flexShrink: 0 },
});
