import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatClockTime, formatIsoDate, HONG_KONG_ZONE } from '@/core/time';
import type { DateTimePickerProps } from '@/services/ports';

/** Android's picker dialog, or iOS's wheels in a bottom sheet. Both show Hong Kong time. */
export function SystemDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, label, doneLabel, locale, colors, onPick, children } = props;
  const insets = useSafeAreaInsets();
  const [wheelDate, setWheelDate] = useState<Date | null>(null);

  function pickDate(date: Date): void {
    setWheelDate(null);
    onPick(mode === 'date' ? formatIsoDate(date.getTime()) : formatClockTime(date.getTime()));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return setWheelDate(new Date(value));
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      is24Hour: true,
      timeZoneName: HONG_KONG_ZONE,
      onValueChange: (_event, date) => pickDate(date),
    });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        onPress={openPicker}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {wheelDate && (
        <Modal transparent animationType="fade" onRequestClose={() => setWheelDate(null)}>
          <Pressable
            accessible={false}
            style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
            onPress={() => setWheelDate(null)}
          />
          <View
            onAccessibilityEscape={() => setWheelDate(null)}
            style={[
              styles.sheet,
              { backgroundColor: colors.card, paddingBottom: insets.bottom + 16 },
            ]}
          >
            <DateTimePicker
              display="spinner"
              mode={mode}
              value={wheelDate}
              locale={locale === 'en' ? 'en-GB' : 'zh-Hant-HK'}
              timeZoneName={HONG_KONG_ZONE}
              themeVariant={colors.scheme}
              onValueChange={(_event, date) => setWheelDate(date)}
            />
            <Pressable
              role="button"
              onPress={() => pickDate(wheelDate)}
              style={({ pressed }) => [styles.done, pressed && styles.pressed]}
            >
              <Text maxFontSizeMultiplier={2} style={[styles.doneLabel, { color: colors.link }]}>
                {doneLabel}
              </Text>
            </Pressable>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  backdrop: { flex: 1 },
  sheet: { alignItems: 'center', paddingTop: 8 },
  done: { alignSelf: 'stretch', minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  doneLabel: { fontSize: 20, fontWeight: '600' },
});
