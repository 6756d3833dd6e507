import type { Booking } from '../contract/booking';

const MAX_SUGGESTION_COUNT = 3;

export interface Suggestion {
  text: string;
  /** Tells passengers of the same name apart. Null for an address. */
  phone: string | null;
}

/** Distinct suggestions by their search key, the most recently used first. */
export type SuggestionIndex = ReadonlyMap<string, Suggestion>;

function toSearchKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

function buildIndex(earliestFirst: Suggestion[]): SuggestionIndex {
  const index = new Map<string, Suggestion>();
  for (const suggestion of earliestFirst.reverse()) {
    const key = toSearchKey(suggestion.text) + (suggestion.phone ?? '');
    if (suggestion.text && !index.has(key)) index.set(key, suggestion);
  }
  return index;
}

export function indexPassengers(bookings: readonly Booking[]): SuggestionIndex {
  return buildIndex(
    bookings.map((booking) => ({ text: booking.passengerName, phone: booking.passengerPhone })),
  );
}

export function indexAddresses(bookings: readonly Booking[]): SuggestionIndex {
  return buildIndex(
    bookings
      .flatMap((booking) => [booking.dropoffAddress ?? '', booking.pickupAddress])
      .map((text) => ({ text, phone: null })),
  );
}

/** The suggestions that contain `typedText` and would add something to it. */
export function findSuggestions(index: SuggestionIndex, typedText: string): Suggestion[] {
  const query = toSearchKey(typedText);
  const matches: Suggestion[] = [];
  for (const [key, suggestion] of index) {
    if (key !== query && key.includes(query)) matches.push(suggestion);
    if (matches.length === MAX_SUGGESTION_COUNT) break;
  }
  return matches;
}
