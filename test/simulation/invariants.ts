import assert from 'node:assert/strict';

import { isLiveBooking } from '@/core/contract/booking';
import { isOpenShift } from '@/core/shifts/openShifts';
import { excludeDeleted, isVisibleShift } from '@/core/shifts/totals';

import { DELETED } from './oracle';

const sortById = (records) =>
  [...records].sort((first, second) => first.id.localeCompare(second.id));

/** The server's records as the oracle's keys and values. */
export function listActualValues({ shifts, bookings }, { bookingIds, stoppedShiftIds }) {
  const values = new Map();
  const getAmount = (line) => (line.deletedAt ? DELETED : line.amountHkd);
  for (const shift of shifts) {
    if (stoppedShiftIds.has(shift.id)) values.set(`stop ${shift.id}`, shift.endAt);
    for (const line of shift.incomeLines) {
      if (!bookingIds.has(line.id)) values.set(`fare ${line.id}`, getAmount(line));
      else if (!line.deletedAt) values.set(`bookingIncome ${line.id}`, 'logged');
    }
    for (const line of shift.expenseLines.filter(({ kind }) => kind === 'fuel'))
      values.set(`expense ${line.id}`, getAmount(line));
  }
  for (const booking of bookings) {
    values.set(`booking ${booking.id}`, booking.deletedAt ? DELETED : booking.priceHkd);
    values.set(`bookingStatus ${booking.id}`, booking.status);
  }
  return values;
}

export function assertOneOpenShift(shifts, owner) {
  assert.ok(shifts.filter(isOpenShift).length <= 1, `${owner} has two open shifts`);
}

export function assertCopiesAgree({ shifts, bookings }, phoneStates) {
  const fareIds = shifts.flatMap((shift) => excludeDeleted(shift.incomeLines).map(({ id }) => id));
  assert.equal(new Set(fareIds).size, fareIds.length, 'A fare is stored twice');
  assertOneOpenShift(shifts, 'The server');
  for (const state of phoneStates) {
    assert.deepEqual(state.unsentEntries, []);
    assert.deepEqual(sortById(state.shifts), sortById(shifts.filter(isVisibleShift)));
    assert.deepEqual(sortById(state.bookings), sortById(bookings.filter(isLiveBooking)));
  }
}
