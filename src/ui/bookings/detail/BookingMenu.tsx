import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBookingStatus } from '@/core/bookings/schedule';
import type { Booking } from '@/core/contract/booking';
import { useLogbook } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { usePrompts } from '@/ui/components/Prompt';
import { useAction } from '@/ui/interaction/useAction';
import { goBack } from '@/ui/shell/goBack';

/** The less frequent actions, at the end of a booking's page. */
export function BookingMenu({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const { t } = useTranslation();
  const { bookings } = useLogbook();
  const { confirm } = usePrompts();
  const canBeUpcoming = getBookingStatus({ ...booking, status: 'upcoming' }, now) === 'upcoming';

  const setStatus = useAction(bookings.setStatus);
  const deleteBooking = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('bookings.deleteTitle'),
      message: t('bookings.deleteMessage'),
      label: t('common.delete'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    await bookings.remove(booking.id);
    goBack();
  });

  return (
    <>
      <ActionButton
        variant="secondary"
        icon={Repeat}
        label={t('bookings.repeat')}
        onPress={() => router.navigate(`/booking/new?repeatId=${booking.id}`)}
      />
      {canBeUpcoming && booking.status === 'done' && (
        <ActionButton
          variant="secondary"
          icon={Undo2}
          label={t('bookings.reopen')}
          onPress={() => setStatus.run(booking.id, 'upcoming')}
          isBusy={setStatus.isBusy}
        />
      )}
      {canBeUpcoming && booking.status === 'upcoming' && (
        <ActionButton
          variant="danger"
          icon={CalendarX}
          label={t('bookings.cancel')}
          onPress={() => setStatus.run(booking.id, 'cancelled')}
          isBusy={setStatus.isBusy}
        />
      )}
      <ActionButton
        variant="danger"
        icon={Trash}
        label={t('bookings.delete')}
        onPress={deleteBooking.run}
        isBusy={deleteBooking.isBusy || setStatus.isBusy}
      />
    </>
  );
}
