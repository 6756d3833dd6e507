import { useMemo } from 'react';

import { toBookingDraft, type BookingDraft } from '@/core/bookings/bookingForm';
import { parseBookingMessage, type PastedBooking } from '@/core/paste/parseBookingMessage';
import { useDriver, usePorts } from '@/hooks/useServices';

/** NUL and unpaired surrogates. The driver could not see them to remove them. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export type PrefillParams = {
  /** `message` fills the form from the last pasted message. */
  source?: string;
  /** A booking whose passenger, route and price are copied. */
  repeatId?: string;
  priceHkd?: string;
  priceMode?: string;
};

export interface Prefill {
  edits: Partial<BookingDraft>;
  message?: PastedBooking & { text: string };
}

/** What a route's parameters put into the form before the driver types. */
export function usePrefill({ source, repeatId, priceHkd, priceMode }: PrefillParams): Prefill {
  const { clock } = usePorts();
  const { records, bookings } = useDriver();

  return useMemo(() => {
    const text = bookings.pastedMessage.getState().replace(UNSTORABLE_CHARACTERS, '');
    if (source === 'message' && text) {
      const parsed = parseBookingMessage(text, clock.now());
      if (!parsed.ok) return { edits: { note: text } };
      const message = { ...parsed.value, text };
      const edits = toBookingDraft({ ...message.fields, priceMode: message.priceMode, note: text });
      return { edits, message };
    }

    const repeated = records.getState().bookings.find(({ id }) => id === repeatId);
    if (repeated) {
      return { edits: toBookingDraft({ ...repeated, pickupAt: null, flightNo: null, note: null }) };
    }
    if (!priceHkd) return { edits: {} };
    return { edits: { priceHkd, priceMode: priceMode === 'hourly' ? 'hourly' : 'fixed' } };
  }, [source, repeatId, priceHkd, priceMode, bookings, records, clock]);
}
