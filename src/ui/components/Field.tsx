import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { gap } from '@/ui/theme';

import { Typography } from './Typography';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above an input, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={styles.field}>
      <Typography color="quiet">{label}</Typography>
      {children}
      {error ? (
        <Typography role="alert" variant="captionStrong" color="loss">
          {error}
        </Typography>
      ) : null}
      {hint && !error ? (
        <Typography variant="caption" color="quiet">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: gap.xs } });
