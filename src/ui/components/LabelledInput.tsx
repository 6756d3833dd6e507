import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { corner, gap, TAP_SIZE, usePalette, type TextVariant } from '@/ui/theme';

import { Field, type FieldProps } from './Field';
import { Inline } from './Inline';
import { useFocusedFieldRef } from './ScrollArea';
import { Typography, useFontStyle } from './Typography';

const ROW_HEIGHT = 24;

export interface LabelledInputProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'style'> {
  value: string;
  onChange(text: string): void;
  isOptional?: boolean;
  variant?: TextVariant;
  prefix?: string;
  suffix?: string;
}

export function LabelledInput(props: LabelledInputProps): ReactElement {
  const {
    label,
    hint,
    error,
    onChange,
    isOptional,
    variant = 'body',
    prefix,
    suffix,
    ...inputProps
  } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  // A line height moves the text of a single-line input off centre on iOS.
  const { lineHeight, ...font } = useFontStyle(variant);
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useFocusedFieldRef(isFocused);
  const restingBorder = isFocused ? palette.ink : palette.line;

  return (
    <Field label={isOptional ? t('common.optional', { label }) : label} hint={hint} error={error}>
      <Inline
        ref={boxRef}
        style={[
          styles.box,
          { backgroundColor: palette.card, borderColor: error ? palette.loss : restingBorder },
        ]}
      >
        {prefix ? (
          <Typography variant="figureSmall" color="quiet" style={styles.unit}>
            {prefix}
          </Typography>
        ) : null}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          // A multiline input then grows, and iOS scrolls the page to follow its caret.
          scrollEnabled={false}
          placeholderTextColor={palette.quiet}
          {...inputProps}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            font,
            { color: palette.ink },
            inputProps.multiline && [
              styles.multiline,
              { minHeight: (inputProps.rows ?? 4) * ROW_HEIGHT },
            ],
          ]}
        />
        {suffix ? (
          <Typography color="quiet" style={styles.unit}>
            {suffix}
          </Typography>
        ) : null}
      </Inline>
    </Field>
  );
}

/** An input for Hong Kong dollars. Parse its text with `parseAmount`. */
export function AmountInput(props: LabelledInputProps): ReactElement {
  return <LabelledInput prefix="HK$" variant="figure" inputMode="decimal" {...props} />;
}

const styles = StyleSheet.create({
  box: { borderRadius: corner.control, borderWidth: 2, paddingHorizontal: gap.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TAP_SIZE,
    paddingVertical: gap.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});
