import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { fitReminderLead, getReminderTime } from '@/core/bookings/schedule';
import { REMINDER_MINUTES, type Booking } from '@/core/contract/booking';
import { formatClockTime, type Instant } from '@/core/time';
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
  const fittedLead = pickupAt ? fitReminderLead({ pickupAt, reminderMin: value }, now) : value;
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
      {pickupAt !== null && fittedLead !== value && (
        <Notice
          message={t('bookingForm.leadPassed', {
            minutes: value,
            time: formatClockTime(getReminderTime({ pickupAt, reminderMin: fittedLead })),
          })}
        />
      )}
      {/* Exact alarms are asked for on saving. */}
      {obstacle !== 'inexact' && <ReminderNotice />}
    </>
  );
}
