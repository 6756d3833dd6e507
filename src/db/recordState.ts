import { isLiveBooking, type Booking } from '@/core/contract/booking';
import type { Profile } from '@/core/contract/profile';
import type { Shift } from '@/core/contract/shift';
import type { Vehicle } from '@/core/contract/vehicle';
import { isOpenShift } from '@/core/shifts/openShifts';
import { excludeDeleted, isVisibleShift } from '@/core/shifts/totals';

import type { Entry } from './entries';

/** What screens read. It holds no tombstones at the top level, and only what is on disk. */
export interface RecordState {
  profile: Profile | null;
  /** By plate. */
  vehicles: readonly Vehicle[];
  /** Latest start first. */
  shifts: readonly Shift[];
  openShift: Shift | null;
  /** Earliest pickup first. */
  bookings: readonly Booking[];
  /** Records that the server does not have yet: pending or refused. */
  unsentEntries: readonly Entry[];
  /** Until `loaded`, the lists hold only recent records. */
  history: 'loading' | 'loaded' | 'failed';
  /** `shifts` holds every shift that started at or after this time. */
  completeSince: number;
  /** Quarantined records whose report is not dismissed. Known once the history is loaded. */
  unreadableCount: number;
}

export const EMPTY_RECORD_STATE: RecordState = {
  profile: null,
  vehicles: [],
  shifts: [],
  openShift: null,
  bookings: [],
  unsentEntries: [],
  history: 'loading',
  completeSince: Infinity,
  unreadableCount: 0,
};

/** Removes `changed` from a sorted list and inserts `visible`, in time linear in the list. */
function replaceSorted<Item extends { id: string }>(
  list: readonly Item[],
  changed: readonly { id: string }[],
  visible: Item[],
  isBefore: (first: Item, second: Item) => boolean,
): readonly Item[] {
  if (changed.length === 0) return list;
  const changedIds = new Set(changed.map((item) => item.id));
  const insertions = visible.sort((first, second) => (isBefore(first, second) ? 1 : -1));
  const merged: Item[] = [];
  let next = insertions.pop();
  for (const item of list) {
    for (; next && isBefore(next, item); next = insertions.pop()) merged.push(next);
    if (!changedIds.has(item.id)) merged.push(item);
  }
  for (; next; next = insertions.pop()) merged.push(next);
  return merged;
}

/** Returns the lists of `state` with `entries` applied. An untouched list keeps its identity. */
export function applyEntries(state: RecordState, entries: readonly Entry[]): Partial<RecordState> {
  const vehicles = entries.flatMap((entry) => (entry.kind === 'vehicle' ? entry.record : []));
  const shifts = entries.flatMap((entry) => (entry.kind === 'shift' ? entry.record : []));
  const bookings = entries.flatMap((entry) => (entry.kind === 'booking' ? entry.record : []));
  const nextShifts = replaceSorted(
    state.shifts,
    shifts,
    shifts.filter(isVisibleShift),
    (first, second) => first.startAt + first.id > second.startAt + second.id,
  );
  return {
    profile: entries.find((entry) => entry.kind === 'profile')?.record ?? state.profile,
    vehicles: replaceSorted(
      state.vehicles,
      vehicles,
      excludeDeleted(vehicles),
      (first, second) => `${first.plate} ${first.id}` < `${second.plate} ${second.id}`,
    ),
    shifts: nextShifts,
    openShift: nextShifts.find(isOpenShift) ?? null,
    bookings: replaceSorted(
      state.bookings,
      bookings,
      bookings.filter(isLiveBooking),
      (first, second) => first.pickupAt + first.id < second.pickupAt + second.id,
    ),
  };
}
