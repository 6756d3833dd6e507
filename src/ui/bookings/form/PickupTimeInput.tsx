import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findNextOccurrence } from '@/core/bookings/bookingForm';
import { joinParts } from '@/core/bookings/text';
import { combineDateAndTime, formatClockTime, formatIsoDate, type Instant } from '@/core/time';
import { DateTimeInput } from '@/ui/components/DateTimeInput';

import { useBookingText } from '../useBookingText';

interface PickupTimeInputProps {
  value: Instant | null;
  onChange(pickupAt: Instant): void;
  error: string | undefined;
  /** The `YYYY-MM-DD` of a pasted message that gave a date and no time. */
  knownDate: string | null;
  now: number;
}

/** Until a date is chosen, a time means its next occurrence: 06:30, picked at night, is tomorrow's. */
export function PickupTimeInput({ value, onChange, error, knownDate, now }: PickupTimeInputProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDay, formatRelativeTime } = useBookingText(now);
  const [chosenDate, setChosenDate] = useState(value ? formatIsoDate(value) : knownDate);
  // Fixed, because a value that followed the clock would reset an open picker.
  const [openedAt] = useState(now);

  function applyPick(picked: Instant, changedPart: 'date' | 'time'): void {
    if (changedPart === 'time') {
      onChange(chosenDate ? picked : findNextOccurrence(formatClockTime(picked), now));
      return;
    }
    setChosenDate(formatIsoDate(picked));
    if (value) onChange(picked);
  }

  return (
    <DateTimeInput
      label={t('bookingForm.fields.pickupAt')}
      value={value ?? combineDateAndTime(chosenDate ?? formatIsoDate(now), formatClockTime(openedAt))}
      isTimeUnset={value === null}
      hint={value ? joinParts([formatShortDay(value), formatRelativeTime(value)]) : undefined}
      error={error}
      onChange={applyPick}
    />
  );
}
