import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { assignMethodKey } from '@/core/account/assignMethodKey';
import { INCOME_METHODS, type IncomeMethod } from '@/core/contract/shift';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Field } from '@/ui/components/Field';
import { Glyph } from '@/ui/components/Glyph';
import { usePrompts } from '@/ui/components/Prompt';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { useMethodKeys } from '@/ui/home/useMethodKeys';
import { LINE_ICONS } from '@/ui/shifts/lineIcons';
import { corner, gap, KEY_SIZE, usePalette } from '@/ui/theme';

import { usePreference } from './usePreference';

export function MethodKeySettings(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { ask } = usePrompts();
  const keys = useMethodKeys();
  const [chosenKeys, setChosenKeys] = usePreference('methodKeys');
  const getMethodName = (method: IncomeMethod): string => t(`shifts.methods.${method}`);

  async function changeKey(current: IncomeMethod): Promise<void> {
    const next = await ask({
      title: t('settings.changeKeyTitle', { method: getMethodName(current) }),
      choices: INCOME_METHODS.filter((method) => method !== current).map((method) => ({
        answer: method,
        label: t(keys.includes(method) ? 'settings.swapKey' : 'settings.replaceKey', {
          method: getMethodName(method),
        }),
        variant: 'secondary',
      })),
    });
    if (next) setChosenKeys(assignMethodKey(keys, current, next));
  }

  return (
    <Card>
      <Field label={t('settings.methodKeys')} hint={t('settings.methodKeysHint')}>
        <View style={styles.keys}>
          {keys.map((method, index) => (
            <Tappable
              key={index}
              onPress={() => changeKey(method)}
              style={[styles.key, { backgroundColor: palette.key }]}
            >
              <Typography variant="figureSmall" color="quiet" maxScale={1.4}>
                {index + 1}
              </Typography>
              <Glyph icon={LINE_ICONS[method]} size={20} />
              <Typography variant="strong">{getMethodName(method)}</Typography>
            </Tappable>
          ))}
        </View>
      </Field>
      {chosenKeys && (
        <ActionButton
          variant="link"
          label={t('settings.resetKeys')}
          onPress={() => setChosenKeys(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  key: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    flexGrow: 1,
    gap: gap.sm,
    minWidth: '48%',
    minHeight: KEY_SIZE,
    paddingHorizontal: gap.md,
    borderRadius: corner.control,
  },
});
