import * as fc from 'fast-check';

import {
  buildBooking,
  buildIncome,
  buildShift,
  toHongKongInstant,
} from '../../../test/support/records';
import { shiftSchema } from '../contract/shift';
import { mergeBookings, mergeShifts, sortLines } from '../sync/merge';

const BASE = buildShift();
const LINES = [buildIncome(), buildIncome(), buildIncome()];
const [EARLY, LATE, LATEST] = ['18:00', '19:00', '20:00'].map((time) =>
  toHongKongInstant(`2026-01-06 ${time}`),
);

const stamps = fc.constantFrom(EARLY, LATE, LATEST);
const lines = fc
  .tuple(
    fc.constantFrom(...LINES),
    fc.record({ amountHkd: fc.nat(3), updatedAt: stamps, deletedAt: fc.option(stamps) }),
  )
  .map(([line, fields]) => ({ ...line, ...fields }));
const createVersions = (extraFields) =>
  fc
    .record({
      note: fc.constantFrom(null, '', 'a', 'b'),
      updatedAt: stamps,
      endAt: fc.option(stamps),
      endUpdatedAt: stamps,
      incomeLines: fc
        .uniqueArray(lines, { selector: (line) => line.id, maxLength: 3 })
        .map(sortLines),
      ...extraFields,
    })
    .map((fields) => ({ ...BASE, ...fields }));
const versions = createVersions();
const conflictingVersions = createVersions({ startAt: stamps, deletedAt: fc.option(stamps) });

test('the merge is commutative', async () => {
  await fc.assert(
    fc.property(conflictingVersions, conflictingVersions, (first, second) => {
      expect(mergeShifts(first, second)).toEqual(mergeShifts(second, first));
    }),
    { numRuns: 2000 },
  );
});

test('the merge is associative', async () => {
  await fc.assert(
    fc.property(versions, versions, versions, (first, second, third) => {
      expect(mergeShifts(mergeShifts(first, second), third)).toEqual(
        mergeShifts(first, mergeShifts(second, third)),
      );
    }),
  );
});

test('the merge gives a valid shift whichever phones the start and end come from', async () => {
  await fc.assert(
    fc.property(conflictingVersions, conflictingVersions, (first, second) => {
      expect(shiftSchema.safeParse(mergeShifts(first, second)).success).toBe(true);
    }),
  );
});

test("a stale phone's note does not undo a Stop", () => {
  const stopped = { ...BASE, endAt: LATE, endUpdatedAt: LATE };
  const annotated = { ...BASE, note: 'rain', updatedAt: LATEST };
  expect(mergeShifts(stopped, annotated)).toMatchObject({ endAt: LATE, note: 'rain' });
});

test("a stale phone's note does not undo a Cancel", () => {
  const booking = buildBooking();
  const cancelled = { ...booking, status: 'cancelled', statusUpdatedAt: LATE };
  const annotated = { ...booking, note: 'rain', updatedAt: LATEST };
  expect(mergeBookings(cancelled, annotated)).toMatchObject({ status: 'cancelled', note: 'rain' });
});

test("the server's answer replaces an unchanged upload even with a lower stamp", () => {
  const sent = { ...BASE, updatedAt: LATEST };
  expect(mergeShifts(sent, { ...sent, updatedAt: EARLY }, sent).updatedAt).toBe(EARLY);
});
