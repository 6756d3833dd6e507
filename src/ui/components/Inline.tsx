import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/ui/theme';

interface InlineProps extends ComponentProps<typeof View> {
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  /** Moves a child that does not fit to the next line. */
  wrap?: boolean;
}

/** Lays its children out side by side, centred vertically. */
export function Inline({ spread, wrap, style, ...viewProps }: InlineProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: gap.sm },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
