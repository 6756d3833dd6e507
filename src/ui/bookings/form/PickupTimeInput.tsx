import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findNextOccurrence } from '@/core/bookings/bookingForm';
import type { PastedBooking } from '@/core/paste/parseBookingMessage';
import {
  combineDateAndTime,
  DAY_MS,
  formatClockTime,
  formatIsoDate,
  type Instant,
} from '@/core/time';
import { joinParts } from '@/i18n/joinParts';
import { ActionButton } from '@/ui/components/ActionButton';
import { Columns } from '@/ui/components/Columns';
import { DateTimeInput } from '@/ui/components/DateTimeInput';

import { useBookingText } from '../useBookingText';

interface PickupTimeInputProps {
  value: Instant | null;
  onChange(pickupAt: Instant): void;
  error: string | undefined;
  /** A pasted message may give only the date, or only the time of day. */
  pasted: Pick<PastedBooking, 'pickupDate' | 'pickupTime'> | undefined;
  now: number;
}

/** Until a date is chosen, a time means its next occurrence: 06:30, picked at night, is tomorrow's. */
export function PickupTimeInput({
  value,
  onChange,
  error,
  pasted,
  now,
}: PickupTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDay, formatRelativeTime } = useBookingText(now);
  const [chosenDate, setChosenDate] = useState(value ? formatIsoDate(value) : pasted?.pickupDate);
  // Fixed, because a value that followed the clock would reset an open picker.
  const [pickerTime] = useState(pasted?.pickupTime ?? formatClockTime(now));

  function applyPick(picked: Instant, changedPart: 'date' | 'time'): void {
    if (changedPart === 'time') {
      onChange(chosenDate ? picked : findNextOccurrence(formatClockTime(picked), now));
      return;
    }
    setChosenDate(formatIsoDate(picked));
    if (value || pasted?.pickupTime) onChange(picked);
  }

  return (
    <>
      <DateTimeInput
        label={t('bookingForm.fields.pickupAt')}
        value={value ?? combineDateAndTime(chosenDate ?? formatIsoDate(now), pickerTime)}
        isTimeUnset={value === null}
        hint={value ? joinParts([formatShortDay(value), formatRelativeTime(value)]) : undefined}
        error={error}
        onChange={applyPick}
      />
      {value === null && pasted?.pickupTime ? (
        <Columns>
          {[now, now + DAY_MS]
            .map((afterMs) => findNextOccurrence(pickerTime, afterMs))
            .map((candidate) => (
              <ActionButton
                key={candidate}
                variant="secondary"
                label={`${formatShortDay(candidate)} ${pickerTime}`}
                onPress={() => applyPick(candidate, 'date')}
              />
            ))}
        </Columns>
      ) : null}
    </>
  );
}
