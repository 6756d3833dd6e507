import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { corner, gap, usePalette } from '@/ui/theme';

import { Typography } from './Typography';

const MIN_BAR_HEIGHT = 2;

export interface Bar {
  key: string;
  value: number;
  /** Drawn under the bar. */
  caption?: string;
  /** Read by screen readers: what the bar stands for, and its value. */
  description: string;
  isHighlighted?: boolean;
}

export function BarChart({ bars, height }: { bars: Bar[]; height: number }): ReactElement {
  const palette = usePalette();
  const maxValue = Math.max(1, ...bars.map((bar) => bar.value));
  return (
    <View style={styles.chart}>
      {bars.map(({ key, value, caption, description, isHighlighted }) => {
        const barHeight = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * height);
        return (
          <View key={key} role="img" accessible aria-label={description} style={styles.column}>
            <Svg width="100%" height={height}>
              <Rect
                y={height - barHeight}
                width="100%"
                height={barHeight}
                rx={Math.min(corner.tag, barHeight / 2)}
                fill={isHighlighted ? palette.accent : palette.line}
              />
            </Svg>
            {caption ? (
              <Typography variant="caption" color="quiet" align="center" maxScale={1.3}>
                {caption}
              </Typography>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: gap.sm },
  column: { flex: 1, gap: gap.xs },
});
