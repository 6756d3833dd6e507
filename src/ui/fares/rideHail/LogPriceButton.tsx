import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatHkd } from '@/core/money';
import { usePorts } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { usePrompts } from '@/ui/components/Prompt';
import { useMethodKeys } from '@/ui/home/useMethodKeys';
import { useAction } from '@/ui/interaction/useAction';

import { useUndoableLog } from '../useUndoableLog';
import type { RideHailForm } from './useRideHailForm';

export function LogPriceButton({ form }: { form: RideHailForm }): ReactElement | null {
  const { t } = useTranslation();
  const { uuid } = usePorts();
  const { ask } = usePrompts();
  const methods = useMethodKeys();
  const { logFare, undoRow } = useUndoableLog();
  const { price, draft, change } = form;

  const logPrice = useAction(async (amountHkd: number) => {
    const method = await ask({
      title: t('rideHail.methodQuestion', { amount: formatHkd(amountHkd) }),
      choices: methods.map((answer) => ({ answer, label: t(`shifts.methods.${answer}`) })),
    });
    if (method === null) return;
    await logFare({ amountHkd, method }, uuid(), {
      clear: () => change({ distance: '', hours: '' }),
      restore: () => change({ distance: draft.distance, hours: draft.hours }),
    });
  });

  if (!price) return undoRow;
  return (
    <ActionButton
      variant="secondary"
      label={t('rideHail.log')}
      onPress={() => logPrice.run(price.totalHkd)}
    />
  );
}
