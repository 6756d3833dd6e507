import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectUpcoming } from '@/core/bookings/schedule';
import { useDriver, usePorts } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';

/** Leads to a booking's form with the price filled in. */
export function SaveAsBookingPriceButton(price: {
  priceHkd: number;
  priceMode: 'fixed' | 'hourly';
}): ReactElement {
  const { t } = useTranslation();
  const { clock } = usePorts();
  const { records } = useDriver();

  function openNextPage(): void {
    const hasUpcoming = selectUpcoming(records.getState().bookings, clock.now()).length > 0;
    router.navigate({
      pathname: hasUpcoming ? '/booking/choose' : '/booking/new',
      params: { ...price },
    });
  }

  return <ActionButton label={t('bookings.savePrice')} onPress={openNextPage} />;
}
