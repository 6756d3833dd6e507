import { useTranslation } from 'react-i18next';

import type { IncomeLine } from '@/core/contract/shift';
import { formatHkd } from '@/core/money';
import { useFormats } from '@/hooks/useFormats';
import { useAppServices, useDriver } from '@/hooks/useServices';
import type { LineDetails } from '@/repositories/lines';
import { announceSavedLine } from '@/services/account/spokenLines';
import { usePrompts } from '@/ui/components/Prompt';

/** Resolves to false if the driver cancelled, and rejects if the write failed. */
type LogFare = (fare: LineDetails<IncomeLine>, lineId?: string) => Promise<boolean>;

/** Logs a fare to the open shift. With none open, offers a new shift or the last one. */
export function useLogFare(): LogFare {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const services = useAppServices();
  const { records, logbook } = useDriver();
  const { ask } = usePrompts();

  async function chooseShiftId(amountHkd: number): Promise<string | null> {
    const { openShift, shifts } = records.getState();
    if (openShift) return openShift.id;
    const lastShiftChoices = shifts.slice(0, 1).map((shift) => ({
      answer: shift.id,
      label: t('home.addToLastShift', { day: formatDay(shift.startAt) }),
      variant: 'secondary' as const,
    }));
    const answer = await ask({
      title: t('home.noShiftTitle', { amount: formatHkd(amountHkd) }),
      message: t('home.noShiftMessage'),
      choices: [{ answer: 'new', label: t('home.startAndLog') }, ...lastShiftChoices],
    });
    return answer === 'new' ? logbook.shifts.start() : answer;
  }

  return async (fare, lineId) => {
    const shiftId = await chooseShiftId(fare.amountHkd);
    if (shiftId === null) return false;
    await logbook.income.add(shiftId, fare, lineId);
    services.ports.haptics.signalSuccess();
    announceSavedLine(services, fare);
    return true;
  };
}
