import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { combineDateAndTime, formatClockTime, formatIsoDate, type Instant } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { usePorts } from '@/hooks/useServices';
import { corner, gap, TAP_SIZE, useLook, usePalette } from '@/ui/theme';

import { Field, type FieldProps } from './Field';
import { Glyph } from './Glyph';
import { Inline } from './Inline';
import { Typography } from './Typography';

interface DateTimeInputProps extends FieldProps {
  value: Instant;
  /** Shows the date alone, with its year. */
  isDateOnly?: boolean;
  /** Shows no time yet. `value` still positions the picker. */
  isTimeUnset?: boolean;
  /** `changedPart` tells which picker was used. The other part is as it was in `value`. */
  onChange(instant: Instant, changedPart: 'date' | 'time'): void;
}

export function DateTimeInput({
  value,
  onChange,
  isDateOnly,
  isTimeUnset,
  ...fieldProps
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = usePorts();
  const { locale, formatDay, formatDate } = useFormats();
  const { scheme } = useLook();
  const palette = usePalette();
  const parts = [
    {
      mode: 'date',
      icon: Calendar,
      text: isDateOnly ? formatDate(value) : formatDay(value),
      toValue: (date: string) => combineDateAndTime(date, formatClockTime(value)),
    },
    {
      mode: 'time',
      icon: Clock,
      text: isTimeUnset ? '--:--' : formatClockTime(value),
      toValue: (time: string) => combineDateAndTime(formatIsoDate(value), time),
    },
  ] as const;
  const borderColor = fieldProps.error ? palette.loss : palette.line;

  return (
    <Field {...fieldProps}>
      <Inline wrap style={styles.parts}>
        {parts
          .filter(({ mode }) => mode === 'date' || !isDateOnly)
          .map(({ mode, icon, text, toValue }) => (
            <View key={mode} style={styles.part}>
              <DateTimePicker
                mode={mode}
                value={value}
                label={`${t(`common.${mode}Of`, { label: fieldProps.label })}, ${text}`}
                doneLabel={t('common.done')}
                locale={locale}
                colors={{ scheme, ...palette }}
                onPick={(picked) => onChange(toValue(picked), mode)}
              >
                <Inline style={[styles.face, { backgroundColor: palette.card, borderColor }]}>
                  <Glyph icon={icon} color="quiet" size={20} />
                  <Typography variant="strong" maxScale={1.6}>
                    {text}
                  </Typography>
                </Inline>
              </DateTimePicker>
            </View>
          ))}
      </Inline>
    </Field>
  );
}

const styles = StyleSheet.create({
  parts: { rowGap: gap.sm },
  part: { flexGrow: 1, maxWidth: '100%' },
  face: {
    minHeight: TAP_SIZE + 4,
    borderRadius: corner.control,
    borderWidth: 2,
    paddingHorizontal: gap.md,
  },
});
