import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, gap, useLook, usePalette } from '@/ui/theme';

import { Field, type FieldProps } from './Field';
import { Tappable } from './Tappable';
import { Typography } from './Typography';

/** Keeps a switch of three short options on one line of a 320 dp screen. */
const MAX_SWITCH_SCALE = 1.35;

interface OptionGroupProps<Value> extends FieldProps {
  options: readonly Value[];
  getLabel(option: Value): string;
  value: Value;
  onChange(option: NoInfer<Value>): void;
  /** Leaves `label` to screen readers, where the options speak for themselves. */
  hidesLabel?: boolean;
  /** The most options on one line at ordinary text. By default, as many as fit. */
  columnCount?: number;
}

/** A single choice among a few options, which wrap onto more lines when they do not fit. */
export function OptionGroup<Value extends string | number | null>(
  props: OptionGroupProps<Value>,
): ReactElement {
  const { options, getLabel, value, onChange, hidesLabel, columnCount, ...fieldProps } = props;
  const palette = usePalette();
  const { textScale } = useLook();
  const flexBasis =
    columnCount && textScale === 1 ? (`${Math.floor(100 / columnCount)}%` as const) : 'auto';
  const group = (
    <View
      role="radiogroup"
      aria-label={fieldProps.label}
      style={[styles.track, { backgroundColor: palette.key }]}
    >
      {options.map((option) => {
        const isSelected = option === value;
        return (
          <Tappable
            key={String(option)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.option, { flexBasis }, isSelected && { backgroundColor: palette.ink }]}
          >
            <Typography
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'ground' : 'quiet'}
              align="center"
              maxScale={hidesLabel ? MAX_SWITCH_SCALE : undefined}
            >
              {getLabel(option)}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
  return hidesLabel ? group : <Field {...fieldProps}>{group}</Field>;
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: corner.control + 2, padding: 2 },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    borderRadius: corner.control,
    paddingHorizontal: gap.sm,
  },
});
