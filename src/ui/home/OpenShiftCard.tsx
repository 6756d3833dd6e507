import { router } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shift } from '@/core/contract/shift';
import { getShiftDurationMs } from '@/core/shifts/totals';
import { formatClockTime } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { useLogbook } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Inline } from '@/ui/components/Inline';
import { usePrompts } from '@/ui/components/Prompt';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';
import { useLongShiftCheck } from '@/ui/shifts/useLongShiftCheck';
import { UploadIndicator } from '@/ui/sync/UploadIndicator';
import { corner, gap, usePalette } from '@/ui/theme';

import { ShiftTakings } from './ShiftTakings';

export function OpenShiftCard({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormats();
  const palette = usePalette();
  const logbook = useLogbook();
  const { confirm } = usePrompts();
  const checkLongShift = useLongShiftCheck();
  const now = useNow();
  const showShift = (): void => router.navigate(`/shift/${shift.id}`);

  const restartShift = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('home.restartTitle'),
      message: t('home.restartMessage', { time: formatClockTime(shift.startAt) }),
      label: t('home.restartConfirm'),
    });
    if (!isConfirmed) return;
    if (await checkLongShift(shift)) await logbook.shifts.start(shift.id);
    else showShift();
  });

  const stopShift = useAction(async () => {
    if (await checkLongShift(shift)) await logbook.shifts.stop(shift.id);
    showShift();
  });

  return (
    <Card style={styles.card}>
      <Inline spread wrap>
        <Inline accessible>
          <View style={[styles.dot, { backgroundColor: palette.gain }]} />
          <View>
            <Typography variant="caption" color="quiet" maxScale={1.3}>
              {t('home.onShift')}
            </Typography>
            <Typography variant="strong" maxScale={1.3}>
              {formatDuration(getShiftDurationMs(shift, now))}
            </Typography>
          </View>
        </Inline>
        <Inline>
          <ActionButton
            variant="link"
            label={t('home.start')}
            onPress={restartShift.run}
            isBusy={restartShift.isBusy}
          />
          <ActionButton
            variant="pill"
            icon={Square}
            label={t('home.stop')}
            onPress={stopShift.run}
            isBusy={stopShift.isBusy}
          />
        </Inline>
      </Inline>
      <Tappable
        onPress={showShift}
        accessibilityHint={t('home.openShiftDetails')}
        testID="open-shift"
      >
        <ShiftTakings shift={shift} now={now} />
      </Tappable>
      <UploadIndicator />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: gap.sm, paddingBottom: gap.md, paddingHorizontal: gap.md, gap: gap.xs },
  dot: { width: 10, height: 10, borderRadius: corner.pill },
});
