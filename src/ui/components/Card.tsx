import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { corner, gap, usePalette } from '@/ui/theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.card, { backgroundColor: usePalette().card }, style]} />
  );
}

export function Divider(): ReactElement {
  return <View style={[styles.divider, { backgroundColor: usePalette().line }]} />;
}

/** A card whose children are rows with a divider between them. */
export function CardList({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, padding: gap.lg, gap: gap.sm },
  list: { paddingVertical: gap.xs, gap: 0 },
  divider: { height: 1 },
});
