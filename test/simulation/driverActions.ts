import { findIncomeShift } from '@/core/bookings/income';
import { excludeDeleted } from '@/core/shifts/totals';
import { ensureAfter, HOUR_MS, toInstant, toMillis } from '@/core/time';

import { buildBooking } from '../support/records';
import { ABSENT, DELETED } from './oracle';

/** Random things that a driver does, each reported to `oracle`. No amount is used twice. */
export function createDriverActions({ random, oracle, countEvent }) {
  const bookingIds = new Set();
  const stoppedShiftIds = new Set();
  const incomePhoneByBooking = new Map();
  let lastAmount = 28;
  const takeAmount = () => (lastAmount += 1);

  const withRecord = (listRecords) => (action) => async (phone) => {
    const record = random.pickOne(listRecords(phone.driver.records.getState()));
    if (record) await action(phone.driver.logbook, record, phone);
  };
  const withShift = withRecord((state) => state.shifts);
  const withOpenShift = withRecord((state) => [state.openShift]);
  const withBooking = withRecord((state) => state.bookings);
  const withFare = withRecord(({ shifts }) =>
    shifts
      .flatMap(({ id, incomeLines }) => incomeLines.map((line) => ({ ...line, shiftId: id })))
      .filter((line) => line.deletedAt === null && !bookingIds.has(line.id)),
  );

  function addLine(kind, repository, shiftId, details) {
    const [id, amountHkd] = [random.nextUuid(), takeAmount()];
    const write = repository.add(shiftId, { ...details, amountHkd }, id);
    return oracle.trackWrite(`${kind} ${id}`, ABSENT, amountHkd, write);
  }

  const addFare = ({ income }, shiftId) => addLine('fare', income, shiftId, { method: 'cash' });
  const logFare = async ({ driver: { logbook } }) => addFare(logbook, await logbook.shifts.start());

  /** Logs the booking's price, or moves it if this phone shows it as logged. */
  async function logBookingIncome({ income }, { id }, phone) {
    const key = `bookingIncome ${id}`;
    const { shifts } = phone.driver.records.getState();
    const [source, target] = [findIncomeShift(shifts, id), random.pickOne(shifts)];
    if (!target) return;
    const addIncome = () => income.add(target.id, { amountHkd: 350, method: 'cash' }, id);
    // One phone may move it, or several may log it. A delete that races an add has no right result.
    const claim = incomePhoneByBooking.get(id) ?? { phone };
    incomePhoneByBooking.set(id, claim);
    if (claim.phone === phone ? source && claim.isShared : source || claim.isMoved) return;
    claim.isShared ||= claim.phone !== phone;
    if (!source) return oracle.trackWrite(key, ABSENT, 'logged', addIncome());

    claim.isMoved = true;
    oracle.forgetReplaced(key);
    await income.remove(source.id, id);
    await oracle.trackWrite(key, ABSENT, 'logged', addIncome());
    countEvent('moveBookingIncome');
  }

  function updateTimes({ shifts }, shift, changes) {
    oracle.ignoreKey(`stop ${shift.id}`);
    return shifts.update(shift.id, changes);
  }

  const otherActions = {
    addLateFare: withShift((logbook, shift) => addFare(logbook, shift.id)),
    addExpense: withShift(({ expenses }, { id }) =>
      addLine('expense', expenses, id, { kind: 'fuel' }),
    ),
    editFare: withFare(({ income }, line) => {
      const amountHkd = takeAmount();
      const write = income.update(line.shiftId, line.id, { amountHkd });
      return oracle.trackWrite(`fare ${line.id}`, line.amountHkd, amountHkd, write);
    }),
    deleteFare: withFare(({ income }, { id, shiftId, amountHkd }) =>
      oracle.trackWrite(`fare ${id}`, amountHkd, DELETED, income.remove(shiftId, id)),
    ),
    startTwice: ({ driver: { logbook } }) =>
      Promise.all([logbook.shifts.start(), logbook.shifts.start()]),
    restartShift: withOpenShift(({ shifts }, { id }) => shifts.start(id)),
    stopShift: withOpenShift(async ({ shifts }, { id, startAt }, phone) => {
      const write = shifts.stop(id).then(() => stoppedShiftIds.add(id));
      await oracle.trackWrite(`stop ${id}`, ABSENT, ensureAfter(phone.readClock(), startAt), write);
    }),
    reopenShift: withShift((logbook, shift) => updateTimes(logbook, shift, { endAt: null })),
    moveStart: withShift((logbook, shift) =>
      updateTimes(logbook, shift, {
        startAt: toInstant(toMillis(shift.startAt) + random.nextInt(-HOUR_MS, HOUR_MS)),
      }),
    ),
    editNote: withShift(({ shifts }, { id }) => shifts.update(id, { note: String(takeAmount()) })),
    deleteShift: withShift(({ shifts }, shift) => {
      oracle.ignoreKey(`stop ${shift.id}`);
      const write = shifts.remove(shift.id);
      for (const { id, amountHkd } of excludeDeleted(shift.incomeLines)) {
        if (bookingIds.has(id)) oracle.ignoreKey(`bookingIncome ${id}`);
        else void oracle.trackWrite(`fare ${id}`, amountHkd, DELETED, write);
      }
      for (const { id, amountHkd, kind } of excludeDeleted(shift.expenseLines)) {
        if (kind === 'fuel') void oracle.trackWrite(`expense ${id}`, amountHkd, DELETED, write);
      }
      return write;
    }),
    createBooking({ driver: { logbook } }) {
      const [id, priceHkd] = [random.nextUuid(), takeAmount()];
      bookingIds.add(id);
      const write = logbook.bookings.create(id, buildBooking({ priceHkd }));
      void oracle.trackWrite(`bookingStatus ${id}`, ABSENT, 'upcoming', write);
      return oracle.trackWrite(`booking ${id}`, ABSENT, priceHkd, write);
    },
    editBooking: withBooking(({ bookings }, booking) => {
      const priceHkd = takeAmount();
      const write = bookings.update(booking.id, { priceHkd });
      return oracle.trackWrite(`booking ${booking.id}`, booking.priceHkd, priceHkd, write);
    }),
    cancelBooking: withBooking(async ({ bookings }, { id, status }) => {
      if (status === 'cancelled') return;
      const write = bookings.setStatus(id, 'cancelled');
      await oracle.trackWrite(`bookingStatus ${id}`, status, 'cancelled', write);
    }),
    deleteBooking: withBooking(({ bookings }, { id, priceHkd }) => {
      oracle.ignoreKey(`bookingStatus ${id}`);
      return oracle.trackWrite(`booking ${id}`, priceHkd, DELETED, bookings.remove(id));
    }),
  };

  return {
    bookingIds,
    stoppedShiftIds,
    runRandomAction(phone) {
      const roll = random.nextFloat();
      if (roll < 0.3) return logFare(phone);
      if (roll < 0.45) return withBooking(logBookingIncome)(phone);
      const name = random.pickOne(Object.keys(otherActions));
      countEvent(name);
      return otherActions[name](phone);
    },
  };
}
