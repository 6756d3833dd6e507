import { router } from 'expo-router';
import Delete from 'lucide-react-native/icons/delete';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { IncomeMethod } from '@/core/contract/shift';
import { applyKeypadKey, type KeypadKey } from '@/core/keypad';
import { useDriver, usePorts } from '@/hooks/useServices';
import { isWalletEmpty } from '@/services/wallet/codeStore';
import { Glyph } from '@/ui/components/Glyph';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { useSaveErrorPrompt } from '@/ui/interaction/useAction';
import { LINE_ICONS } from '@/ui/shifts/lineIcons';
import { corner, KEY_SIZE, usePalette } from '@/ui/theme';

import { useLogKeypadFare } from './useLogKeypadFare';
import { useMethodKeys } from './useMethodKeys';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'delete'],
];
const KEY_GAP = 6;
/** Asking for an amount this soon after a fare would invite the driver to log it twice. */
const REPEATED_PRESS_MS = 10_000;

interface FareKeypadProps {
  /** Gets true when a method key is pressed with no amount typed, and false at the next digit. */
  onAmountMissing(isMissing: boolean): void;
}

export const FareKeypad = memo(function FareKeypad({
  onAmountMissing,
}: FareKeypadProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { clock, haptics } = usePorts();
  const { fares, wallet } = useDriver();
  const methods = useMethodKeys();
  const logKeypadFare = useLogKeypadFare();
  const showSaveError = useSaveErrorPrompt();
  const methodPressedAtMs = useRef(0);
  const keyLabels: Partial<Record<KeypadKey, string>> = {
    '.': t('home.decimalPoint'),
    delete: t('home.deleteDigit'),
  };

  function pressKey(key: KeypadKey): void {
    haptics.signalKeyPress();
    onAmountMissing(false);
    fares.keypadText.setState((text) => applyKeypadKey(text, key));
  }

  function pressMethod(method: IncomeMethod): void {
    const showsCode = method === 'qr' && !isWalletEmpty(wallet.codes.getState());
    const isRepeatedPress = clock.now() - methodPressedAtMs.current < REPEATED_PRESS_MS;
    methodPressedAtMs.current = clock.now();
    if (showsCode) router.navigate('/wallet/payment');
    else if (Number(fares.keypadText.getState()) > 0) logKeypadFare(method).catch(showSaveError);
    else if (!isRepeatedPress) onAmountMissing(true);
  }

  return (
    <View style={styles.keypad} testID="keypad">
      {methods.map((method, rowIndex) => (
        <View key={method} style={styles.row}>
          {KEY_ROWS[rowIndex]?.map((key) => (
            <Tappable
              key={key}
              aria-label={keyLabels[key]}
              onPress={() => pressKey(key)}
              style={[styles.key, { backgroundColor: palette.key }]}
            >
              {key === 'delete' ? (
                <Glyph icon={Delete} size={28} />
              ) : (
                <Typography variant="figureKey">{key}</Typography>
              )}
            </Tappable>
          ))}
          <Tappable
            onPress={() => pressMethod(method)}
            style={[styles.key, styles.methodKey, { backgroundColor: palette.accent }]}
          >
            <Glyph icon={LINE_ICONS[method]} color="onAccent" size={20} />
            <Typography variant="strong" color="onAccent" maxScale={1.1}>
              {t(`shifts.methods.${method}`)}
            </Typography>
          </Tappable>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  keypad: { flexGrow: 1, gap: KEY_GAP },
  row: { flexGrow: 1, flexDirection: 'row', gap: KEY_GAP },
  key: { flex: 1, minHeight: KEY_SIZE, alignItems: 'center', borderRadius: corner.card },
  methodKey: { flex: 1.35 },
});
