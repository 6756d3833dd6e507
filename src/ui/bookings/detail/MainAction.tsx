import { router } from 'expo-router';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findIncomeShift } from '@/core/bookings/income';
import { getBookingStatus } from '@/core/bookings/schedule';
import type { Booking } from '@/core/contract/booking';
import { formatHkd } from '@/core/money';
import { useFormats } from '@/hooks/useFormats';
import { useLogbook, useRecords } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { CardList } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';

import { useIncomeOffer } from './useIncomeOffer';

/** The pinned next step for a booking in its present status. */
export function MainAction({
  booking,
  now,
}: {
  booking: Booking;
  now: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useFormats();
  const { setStatus } = useLogbook().bookings;
  const offerIncome = useIncomeOffer();
  const status = getBookingStatus(booking, now);
  const shifts = useRecords((state) => state.shifts);
  const incomeShift = useMemo(
    () => (status === 'done' ? findIncomeShift(shifts, booking.id) : undefined),
    [status, shifts, booking.id],
  );

  // One action for every status, so that a double tap cannot press the button that comes next.
  const advance = useAction(async () => {
    if (status === 'cancelled') return setStatus(booking.id, 'upcoming');
    if (status === 'upcoming') await setStatus(booking.id, 'done');
    await offerIncome(booking);
  });
  const pressProps = { onPress: advance.run, isBusy: advance.isBusy };

  if (status === 'upcoming') {
    return <ActionButton icon={Check} label={t('bookings.markDone')} {...pressProps} />;
  }
  if (status === 'cancelled') {
    return (
      <>
        <Typography role="alert" variant="strong" color="loss" align="center" maxScale={1.3}>
          {t('bookings.cancelledMessage')}
        </Typography>
        <ActionButton
          variant="secondary"
          icon={Undo2}
          label={t('bookings.restore')}
          {...pressProps}
        />
      </>
    );
  }
  if (incomeShift) {
    return (
      <CardList>
        <MenuItem
          icon={Check}
          title={t('bookings.incomeLogged')}
          detail={t('bookings.incomeShift', { day: formatDay(incomeShift.startAt) })}
          onPress={() => router.navigate(`/shift/${incomeShift.id}`)}
        />
      </CardList>
    );
  }
  if (!booking.priceHkd) return null;
  const label = t('bookings.logIncome', { amount: formatHkd(booking.priceHkd) });
  return <ActionButton icon={Banknote} label={label} {...pressProps} />;
}
