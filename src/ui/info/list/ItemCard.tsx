import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinParts } from '@/i18n/joinParts';
import { Card } from '@/ui/components/Card';
import { Inline } from '@/ui/components/Inline';
import { Typography } from '@/ui/components/Typography';
import { gap, useIsLargeText } from '@/ui/theme';

interface ItemCardProps {
  title: string;
  /** The row's main figure: beside the title, or under it at large text sizes. */
  figure?: string | null;
  unit?: string;
}

export function ItemCard({
  title,
  figure,
  unit,
  children,
}: PropsWithChildren<ItemCardProps>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card testID="info-item" style={styles.card}>
      <Inline spread wrap={isLargeText}>
        <Typography variant="strong">{title}</Typography>
        {figure ? (
          <Typography variant="figure" style={styles.figure}>
            {figure}
            {unit ? <Typography color="quiet">{` ${unit}`}</Typography> : null}
          </Typography>
        ) : null}
      </Inline>
      {children}
    </Card>
  );
}

/** One quiet line of the non-empty `parts`. */
export function DetailLine({
  parts,
}: {
  parts: (string | null | undefined | false)[];
}): ReactElement | null {
  const text = joinParts(parts);
  if (text === '') return null;
  return (
    <Typography variant="caption" color="quiet">
      {text}
    </Typography>
  );
}

export function TagRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Inline wrap style={styles.tags}>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: gap.md, gap: gap.xs },
  figure: { flexShrink: 0 },
  tags: { rowGap: gap.xs, columnGap: gap.xs + 2 },
});
