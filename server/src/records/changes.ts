import { and, between, desc, eq, gt, inArray, isNull, sql } from 'drizzle-orm';

import type { ChangesPage } from '@/core/contract/changes';
import { DAY_MS, toInstant } from '@/core/time';

import type { SessionInfo } from '../auth/sessions';
import { users } from '../auth/tables';
import type { Database, Queryable } from '../database/connection';
import { ApiError } from '../http/errors';
import { readBookings } from './bookings';
import { readProfile } from './profiles';
import { readShifts, SHIFT_LINE_COUNT } from './shiftRows';
import { bookings, profiles, shifts, vehicles } from './tables';
import { readVehicles } from './vehicles';

/** The phone stores a page in one call of at most 200 keys, and a shift takes two. */
const PAGE_SIZE = 90;
/** A page also ends once it holds this many lines, which bounds its size in bytes. */
const PAGE_LINE_COUNT = 5000;
const RECENT_RECORD_COUNT = 20;
const SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

type Changes = Omit<ChangesPage, 'epoch' | 'serverTime'>;

/** The change number of the first record beyond one page, if there is one. */
async function findNextPageStart(
  snapshot: Queryable,
  userId: string,
  after: number,
): Promise<number | undefined> {
  const candidates: { changeNumber: number; lineCount: number }[] = [];
  for (const table of [vehicles, shifts, bookings]) {
    const lineCount = table === shifts ? SHIFT_LINE_COUNT : sql<number>`0`;
    const rows = await snapshot
      .select({ changeNumber: table.changeNumber, lineCount })
      .from(table)
      .where(and(eq(table.userId, userId), gt(table.changeNumber, after)))
      .orderBy(table.changeNumber)
      .limit(PAGE_SIZE + 1);
    candidates.push(...rows);
  }
  candidates.sort((first, second) => first.changeNumber - second.changeNumber);

  let pageLineCount = 0;
  for (const [index, { changeNumber, lineCount }] of candidates.entries()) {
    if (index === PAGE_SIZE || pageLineCount >= PAGE_LINE_COUNT) return changeNumber;
    pageLineCount += lineCount;
  }
  return undefined;
}

export async function readChanges(
  database: Database,
  session: SessionInfo,
  after: number,
): Promise<Changes> {
  const { userId, changeCounter } = session;
  if (after >= changeCounter) {
    return {
      profile: null,
      vehicles: [],
      shifts: [],
      bookings: [],
      cursor: changeCounter,
      more: false,
    };
  }
  return database.transaction(async (snapshot) => {
    const [user] = await snapshot.select().from(users).where(eq(users.id, userId));
    if (!user) throw new ApiError(410, 'account_deleted');
    const nextPageStart = await findNextPageStart(snapshot, userId, after);
    const cursor = nextPageStart === undefined ? user.changeCounter : nextPageStart - 1;
    const range = [after + 1, cursor] as const;
    return {
      profile: await readProfile(snapshot, userId, between(profiles.changeNumber, ...range)),
      vehicles: await readVehicles(snapshot, userId, between(vehicles.changeNumber, ...range)),
      shifts: await readShifts(snapshot, userId, between(shifts.changeNumber, ...range)),
      bookings: await readBookings(snapshot, userId, between(bookings.changeNumber, ...range)),
      cursor,
      more: nextPageStart !== undefined,
    };
  }, SNAPSHOT);
}

/** What a new phone needs to start work, ahead of its full download from cursor 0. */
export function readRecentChanges(
  database: Database,
  userId: string,
  now: number,
): Promise<Changes> {
  const liveVehicleIds = database
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(and(eq(vehicles.userId, userId), isNull(vehicles.deletedAt)))
    .orderBy(desc(vehicles.isDefault))
    .limit(RECENT_RECORD_COUNT);
  // Descending order puts a null end, which is the open shift, first.
  const latestShiftIds = database
    .select({ id: shifts.id })
    .from(shifts)
    .where(eq(shifts.userId, userId))
    .orderBy(desc(shifts.endAt))
    .limit(RECENT_RECORD_COUNT);
  const nextBookingIds = database
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.userId, userId), gt(bookings.pickupAt, toInstant(now - DAY_MS))))
    .orderBy(bookings.pickupAt)
    .limit(RECENT_RECORD_COUNT);

  return database.transaction(
    async (snapshot) => ({
      profile: await readProfile(snapshot, userId),
      vehicles: await readVehicles(snapshot, userId, inArray(vehicles.id, liveVehicleIds)),
      shifts: await readShifts(snapshot, userId, inArray(shifts.id, latestShiftIds)),
      bookings: await readBookings(snapshot, userId, inArray(bookings.id, nextBookingIds)),
      cursor: 0,
      more: true,
    }),
    SNAPSHOT,
  );
}
