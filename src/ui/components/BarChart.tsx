import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { corner, gap, usePalette } from '@/ui/theme';

import { Tappable } from './Tappable';
import { Typography, useFontStyle } from './Typography';

const MIN_BAR_HEIGHT = 2;
/** With more bars than this, the gaps narrow. */
const MAX_WIDE_BAR_COUNT = 8;
/** With more caption characters than this in all, large text would not fit a 320 dp screen. */
const MAX_SCALABLE_CAPTION_LENGTH = 14;

export interface Bar {
  key: string;
  /** A negative value is drawn below the zero line. */
  value: number;
  /** Drawn under the bar, on one line that may be wider than the bar. */
  caption?: string;
  /** Drawn just above the bar. */
  valueLabel?: string;
  /** Read by screen readers: what the bar stands for, and its value. */
  description: string;
  isHighlighted?: boolean;
}

interface BarChartProps {
  bars: Bar[];
  height: number;
  /** Makes each bar's whole column a button. */
  onPressBar?(key: string): void;
}

interface Scale {
  height: number;
  zeroY: number;
  pixelsPerUnit: number;
}

function fitScale(bars: Bar[], height: number): Scale {
  const values = bars.map((bar) => bar.value);
  const maxGain = Math.max(1, ...values);
  const maxLoss = -Math.min(0, ...values);
  // Each side of the zero line that has bars keeps room for the shortest bar.
  const reservedHeight = MIN_BAR_HEIGHT * (maxLoss > 0 ? 2 : 1);
  const pixelsPerUnit = (height - reservedHeight) / (maxGain + maxLoss);
  return { height, zeroY: MIN_BAR_HEIGHT + maxGain * pixelsPerUnit, pixelsPerUnit };
}

function measureBar({ value }: Bar, scale: Scale): { y: number; height: number } {
  const height = MIN_BAR_HEIGHT + Math.abs(value) * scale.pixelsPerUnit;
  return { y: value < 0 ? scale.zeroY : scale.zeroY - height, height };
}

function BarShape({ bar, scale }: { bar: Bar; scale: Scale }): ReactElement {
  const palette = usePalette();
  const isLoss = bar.value < 0;
  const { y, height } = measureBar(bar, scale);
  const gainFill = bar.isHighlighted ? palette.accent : palette.line;
  return (
    <Svg width="100%" height={scale.height}>
      <Rect
        y={y}
        width="100%"
        height={height}
        rx={Math.min(corner.tag, height / 2)}
        fill={isLoss ? palette.loss : gainFill}
        fillOpacity={isLoss && !bar.isHighlighted ? 0.55 : 1}
      />
    </Svg>
  );
}

interface BarLabelProps {
  isEmphasised?: boolean;
  maxScale: number;
}

function BarLabel({ isEmphasised, ...textProps }: PropsWithChildren<BarLabelProps>): ReactElement {
  return (
    <View aria-hidden style={styles.label}>
      <Typography
        {...textProps}
        variant={isEmphasised ? 'captionStrong' : 'caption'}
        color={isEmphasised ? 'ink' : 'quiet'}
        align="center"
        numberOfLines={1}
      />
    </View>
  );
}

export function BarChart({ bars, height, onPressBar }: BarChartProps): ReactElement {
  const palette = usePalette();
  const scale = fitScale(bars, height);
  const barInset = (bars.length > MAX_WIDE_BAR_COUNT ? gap.xs : gap.sm) / 2;
  const captionLength = bars.map((bar) => bar.caption ?? '').join('').length;
  const maxScale = captionLength > MAX_SCALABLE_CAPTION_LENGTH ? 1 : 1.3;
  const { lineHeight = 0 } = useFontStyle('caption', maxScale);
  const valueLabelHeight = bars.some((bar) => bar.valueLabel) ? lineHeight : 0;

  function renderColumn(bar: Bar): ReactElement {
    return (
      <View key={bar.key} style={styles.column}>
        <View style={{ paddingHorizontal: barInset, paddingTop: valueLabelHeight }}>
          <BarShape bar={bar} scale={scale} />
        </View>
        {bar.valueLabel ? (
          <View style={[styles.valueLabel, { top: measureBar(bar, scale).y }]}>
            <BarLabel maxScale={maxScale} isEmphasised={bar.isHighlighted}>
              {bar.valueLabel}
            </BarLabel>
          </View>
        ) : null}
        {bar.caption ? (
          <BarLabel maxScale={maxScale} isEmphasised={onPressBar && bar.isHighlighted}>
            {bar.caption}
          </BarLabel>
        ) : null}
        {onPressBar ? (
          <Tappable
            aria-label={bar.description}
            onPress={() => onPressBar(bar.key)}
            style={styles.target}
          />
        ) : (
          <View accessible role="img" aria-label={bar.description} style={styles.target} />
        )}
      </View>
    );
  }

  return (
    <View style={[styles.chart, { marginHorizontal: -barInset }]}>
      {bars.some((bar) => bar.value < 0) && (
        <View
          style={[
            styles.zeroLine,
            { top: valueLabelHeight + scale.zeroY, backgroundColor: palette.line },
          ]}
        />
      )}
      {bars.map(renderColumn)}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, gap: gap.xs },
  target: { position: 'absolute', inset: 0, minWidth: 0 },
  label: { marginHorizontal: -gap.xl, pointerEvents: 'none' },
  valueLabel: { position: 'absolute', left: 0, right: 0 },
  zeroLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: MIN_BAR_HEIGHT,
    marginTop: -MIN_BAR_HEIGHT,
  },
});
