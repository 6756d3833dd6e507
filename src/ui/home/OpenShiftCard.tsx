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
import { TextScaleLimit } from '@/ui/components/TextScaleLimit';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';
import { useLongShiftCheck } from '@/ui/shifts/useLongShiftCheck';
import { UploadIndicator } from '@/ui/sync/UploadIndicator';
import { corner, gap, usePalette } from '@/ui/theme';

import { ShiftTakings } from './ShiftTakings';
import { useSettleKeypad } from './useSettleKeypad';

export function OpenShiftCard({ shift }: { shift: Shift }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormats();
  const palette = usePalette();
  const logbook = useLogbook();
  const { confirm } = usePrompts();
  const checkLongShift = useLongShiftCheck();
  const settleKeypad = useSettleKeypad();
  const now = useNow();
  const showShift = (): void => router.navigate(`/shift/${shift.id}`);

  const restartShift = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('home.restartTitle'),
      message: t('home.restartMessage', { time: formatClockTime(shift.startAt) }),
      label: t('home.restartConfirm'),
    });
    if (!isConfirmed || !(await settleKeypad())) return;
    if (await checkLongShift(shift)) await logbook.shifts.start(shift.id);
    else showShift();
  });

  const stopShift = useAction(async () => {
    if (!(await settleKeypad())) return;
    if (await checkLongShift(shift)) await logbook.shifts.stop(shift.id);
    showShift();
  });

  return (
    <Card style={styles.card}>
      <TextScaleLimit>
        <Inline spread>
          <View accessible style={styles.status}>
            <Inline style={styles.statusLine}>
              <View style={[styles.dot, { backgroundColor: palette.gain }]} />
              <Typography variant="caption" color="quiet">
                {t('home.onShift')}
              </Typography>
            </Inline>
            <Typography variant="strong">
              {formatDuration(getShiftDurationMs(shift, now))}
            </Typography>
          </View>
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
      </TextScaleLimit>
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
  status: { flexShrink: 1 },
  statusLine: { columnGap: gap.xs },
  dot: { width: 10, height: 10, borderRadius: corner.pill },
});
