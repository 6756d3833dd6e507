import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { gap, KEY_SIZE, usePalette } from '@/ui/theme';

import { Inline } from './Inline';
import { Typography } from './Typography';

interface ToggleItemProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
}

export function ToggleItem({
  label,
  hint,
  value,
  onChange,
  disabled,
}: ToggleItemProps): ReactElement {
  const palette = usePalette();
  return (
    <Inline style={styles.row}>
      <View style={styles.text}>
        <Typography variant="strong" color={disabled ? 'quiet' : 'ink'}>
          {label}
        </Typography>
        {hint ? (
          <Typography variant="caption" color="quiet">
            {hint}
          </Typography>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        hitSlop={gap.md}
        trackColor={{ true: palette.gain, false: palette.quiet }}
        thumbColor={palette.onTaxi}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: KEY_SIZE, paddingVertical: gap.sm },
  text: { flex: 1 },
});
