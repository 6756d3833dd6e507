import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IncomeMethod } from '@/core/contract/shift';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { useMethodKeys } from '@/ui/home/useMethodKeys';
import { useAction } from '@/ui/interaction/useAction';
import { useIsSettled } from '@/ui/interaction/useIsSettled';
import { LINE_ICONS } from '@/ui/shifts/lineIcons';
import { corner, KEY_SIZE, usePalette } from '@/ui/theme';

/** Home's four method keys in a row. Each logs the fare in one tap. */
export function MethodKeys({
  onLog,
}: {
  onLog(method: IncomeMethod): Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const log = useAction(onLog);
  const isSettled = useIsSettled();
  return (
    <Inline style={styles.row}>
      {useMethodKeys().map((method) => {
        const name = t(`shifts.methods.${method}`);
        return (
          <Tappable
            key={method}
            aria-label={t('fares.logAs', { method: name })}
            disabled={log.isBusy || !isSettled}
            onPress={() => log.run(method)}
            style={[styles.key, { backgroundColor: accent }]}
          >
            <Glyph icon={LINE_ICONS[method]} color="onAccent" size={20} />
            <Typography variant="strong" color="onAccent" maxScale={1.1}>
              {name}
            </Typography>
          </Tappable>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 6 },
  key: {
    flexGrow: 1,
    minWidth: '20%',
    minHeight: KEY_SIZE,
    alignItems: 'center',
    borderRadius: corner.card,
  },
});
