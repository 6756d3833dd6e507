import { useTranslation } from 'react-i18next';

import { isLongerThanDay, type ShiftTimes } from '@/core/shifts/shiftTimes';
import { getShiftDurationMs } from '@/core/shifts/totals';
import { useFormats } from '@/hooks/useFormats';
import { usePorts } from '@/hooks/useServices';
import { usePrompts } from '@/ui/components/Prompt';

/** The returned function resolves to true unless the driver rejects a shift of over 24 hours. */
export function useLongShiftCheck(): (times: ShiftTimes) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDuration } = useFormats();
  const { clock } = usePorts();
  const { confirm } = usePrompts();
  return async (times) =>
    !isLongerThanDay(times, clock.now()) ||
    confirm({
      title: t('shifts.longTitle'),
      message: t('shifts.longMessage', {
        duration: formatDuration(getShiftDurationMs(times, clock.now())),
      }),
      label: t('shifts.longConfirm'),
      dismissLabel: t('shifts.longCorrect'),
    });
}
