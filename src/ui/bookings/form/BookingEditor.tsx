import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { toBookingDraft, validateBookingDraft } from '@/core/bookings/bookingForm';
import { findInitialArrival, rebaseArrival } from '@/core/bookings/flight';
import { fitReminderLead } from '@/core/bookings/schedule';
import type { Booking } from '@/core/contract/booking';
import { useDraft } from '@/hooks/useDraft';
import { useInfo } from '@/hooks/useInfo';
import { useLogbook, usePorts } from '@/hooks/useServices';
import { useNow } from '@/hooks/useNow';
import { FormPage } from '@/ui/components/FormPage';
import { useLeaveGuard } from '@/ui/interaction/useLeaveGuard';

import { PasteButton } from '../PasteButton';
import { BookingFields, type TextFieldName } from './BookingFields';
import { PastedMessage } from './PastedMessage';
import { SuggestionBar } from './SuggestionBar';
import type { Prefill } from './usePrefill';
import { useReminderAccessRequest } from './useReminderAccessRequest';

/** Edits `booking`, or adds a new one without it. */
export function BookingEditor({
  booking,
  prefill,
}: {
  booking?: Booking;
  prefill: Prefill;
}): ReactElement {
  const { t } = useTranslation();
  const { clock, uuid, haptics } = usePorts();
  const { bookings } = useLogbook();
  const now = useNow();
  const flights = useInfo('flight').items;
  const requestReminderAccess = useReminderAccessRequest();
  const [bookingId] = useState(() => booking?.id ?? uuid());
  // Kept after a blur, so that the suggestions stay when the driver puts the keyboard away.
  const [activeField, setActiveField] = useState<TextFieldName | null>(null);
  const form = useDraft(
    toBookingDraft(booking ?? {}),
    (draft) => validateBookingDraft(draft, booking ? undefined : now),
    prefill.edits,
  );
  const leavePage = useLeaveGuard(form.isDirty);

  const { message, edits } = prefill;
  const doubtfulFields =
    message?.doubtfulFields.filter((field) => form.draft[field] === edits[field]) ?? [];

  const isRescheduled =
    form.draft.pickupAt !== booking?.pickupAt || form.draft.reminderMin !== booking.reminderMin;

  async function saveBooking(): Promise<void> {
    const submission = form.submit();
    if (!submission) return;
    const { values, changes } = submission;
    const lead = isRescheduled && { reminderMin: fitReminderLead(values, clock.now()) };
    if (booking) {
      await bookings.update(bookingId, {
        ...changes,
        ...lead,
        ...('priceHkd' in changes && { priceMode: values.priceMode }),
        ...rebaseArrival(booking, changes, flights),
      });
    } else {
      const flightArrivalAt = findInitialArrival(values, flights);
      await bookings.create(bookingId, { ...values, ...lead, flightArrivalAt });
    }
    haptics.signalSuccess();
    await requestReminderAccess({ ...values, ...lead });
    leavePage();
  }

  return (
    <FormPage
      title={t(booking ? 'bookingForm.editTitle' : 'bookings.add')}
      hasProblems={form.hasProblems}
      accessory={
        activeField && (
          <SuggestionBar
            field={activeField}
            typedText={form.draft[activeField]}
            onPick={(suggested) => {
              form.change(suggested);
              setActiveField(null);
              Keyboard.dismiss();
            }}
          />
        )
      }
      onSave={saveBooking}
    >
      {!booking && Object.keys(edits).length === 0 && <PasteButton disabled={form.isDirty} />}
      {message && <PastedMessage message={message} doubtfulFields={doubtfulFields} />}
      <BookingFields
        form={form}
        bookingId={bookingId}
        now={now}
        isRescheduled={isRescheduled}
        message={message}
        doubtfulFields={doubtfulFields}
        onFocusField={setActiveField}
      />
    </FormPage>
  );
}
