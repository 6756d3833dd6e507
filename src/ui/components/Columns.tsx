import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap, useIsLargeText } from '@/ui/theme';

/** Equal-width children side by side, or stacked under large text. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  if (useIsLargeText()) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: gap.sm },
  row: { flexDirection: 'row', gap: gap.sm },
  column: { flex: 1 },
});
