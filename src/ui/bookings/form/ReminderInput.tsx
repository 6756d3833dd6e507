import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getReminderTime } from '@/core/bookings/schedule';
import { REMINDER_MINUTES, type Booking } from '@/core/contract/booking';
import { formatClockTime, toMillis, type Instant } from '@/core/time';
import { Notice } from '@/ui/components/Notice';
import { OptionGroup } from '@/ui/components/OptionGroup';

import { ReminderNotice, useReminderObstacle } from '../ReminderNotice';

interface ReminderInputProps {
  value: Booking['reminderMin'];
  onChange(reminderMin: Booking['reminderMin']): void;
  pickupAt: Instant | null;
  now: number;
}

export function ReminderInput({
  value,
  onChange,
  pickupAt,
  now,
}: ReminderInputProps): ReactElement {
  const { t } = useTranslation();
  const obstacle = useReminderObstacle();
  const fireAt =
    pickupAt && toMillis(pickupAt) > now ? getReminderTime({ pickupAt, reminderMin: value }) : null;
  return (
    <>
      <OptionGroup
        label={t('bookingForm.fields.reminderMin')}
        options={REMINDER_MINUTES}
        getLabel={(minutes) =>
          minutes === 0 ? t('bookingForm.leadNone') : t('bookingForm.leadMinutes', { minutes })
        }
        value={value}
        onChange={onChange}
      />
      {fireAt !== null && toMillis(fireAt) <= now && (
        <Notice message={t('bookingForm.leadPassed', { time: formatClockTime(fireAt) })} />
      )}
      {/* Exact alarms are asked for on saving. */}
      {obstacle !== 'inexact' && <ReminderNotice />}
    </>
  );
}
