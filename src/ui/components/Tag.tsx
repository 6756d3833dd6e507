import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TaxiType } from '@/core/contract/vehicle';
import { corner, gap, TAXI_COLORS, usePalette, type Palette, type PaletteColor } from '@/ui/theme';

import { Typography } from './Typography';

export type TagTone = 'quiet' | 'gain' | 'loss' | 'caution' | TaxiType;

function getColors(tone: TagTone, palette: Palette): { fill: string; text: PaletteColor } {
  if (tone === 'caution') return { fill: palette.cautionGround, text: tone };
  if (tone === 'quiet' || tone === 'gain' || tone === 'loss')
    return { fill: palette.key, text: tone };
  return { fill: TAXI_COLORS[tone], text: 'onTaxi' };
}

/** A short status in words, on a coloured ground. */
export function Tag({ label, tone = 'quiet' }: { label: string; tone?: TagTone }): ReactElement {
  const { fill, text } = getColors(tone, usePalette());
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      <Typography variant="captionStrong" color={text}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    borderRadius: corner.tag,
    paddingHorizontal: gap.xs + 2,
    paddingVertical: 2,
  },
});
