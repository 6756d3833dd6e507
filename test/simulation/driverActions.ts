import { excludeDeleted } from '@/core/shifts/totals';
import { HOUR_MS, toInstant, toMillis } from '@/core/time';

/**
 * Random things that a driver does. `expectedFares` maps the id of each fare that was shown as
 * saved, and that nobody tried to delete, to the amounts that it was ever given.
 */
export function createDriverActions(random) {
  const expectedFares = new Map();
  const pickShift = ({ records }) => random.pickOne(records.getState().shifts);
  const pickAmount = () => random.nextInt(290, 5000) / 10;

  const withShift = (action) => async (driver) => {
    const shift = pickShift(driver);
    if (shift) await action(driver.logbook, shift);
  };
  const withFare = (action) =>
    withShift(async (logbook, shift) => {
      const line = random.pickOne(excludeDeleted(shift.incomeLines));
      if (line) await action(logbook.income, shift.id, line.id);
    });

  async function addFare(logbook, shiftId) {
    const amountHkd = pickAmount();
    expectedFares.set(await logbook.income.add(shiftId, { amountHkd, method: 'cash' }), [
      amountHkd,
    ]);
  }

  const logFare = async ({ logbook }) => addFare(logbook, await logbook.shifts.start());
  const otherActions = {
    addLateFare: withShift((logbook, shift) => addFare(logbook, shift.id)),
    editFare: withFare((income, shiftId, lineId) => {
      const amountHkd = pickAmount();
      expectedFares.get(lineId)?.push(amountHkd);
      return income.update(shiftId, lineId, { amountHkd });
    }),
    deleteFare: withFare((income, shiftId, lineId) => {
      expectedFares.delete(lineId);
      return income.remove(shiftId, lineId);
    }),
    startTwice: ({ logbook }) => Promise.all([logbook.shifts.start(), logbook.shifts.start()]),
    restartShift: ({ logbook, records }) => logbook.shifts.start(records.getState().openShift?.id),
    stopShift: withShift((logbook, shift) => logbook.shifts.stop(shift.id)),
    reopenShift: withShift((logbook, shift) => logbook.shifts.update(shift.id, { endAt: null })),
    editNote: withShift((logbook, shift) =>
      logbook.shifts.update(shift.id, { note: String(pickAmount()) }),
    ),
    moveStart: withShift((logbook, shift) =>
      logbook.shifts.update(shift.id, {
        startAt: toInstant(toMillis(shift.startAt) + random.nextInt(-HOUR_MS, HOUR_MS)),
      }),
    ),
    addExpense: withShift((logbook, shift) =>
      logbook.expenses.add(shift.id, { amountHkd: pickAmount(), kind: 'fuel' }),
    ),
    deleteShift: withShift((logbook, shift) => {
      for (const line of shift.incomeLines) expectedFares.delete(line.id);
      return logbook.shifts.remove(shift.id);
    }),
  };

  return {
    expectedFares,
    runRandomAction: (driver) =>
      (random.nextFloat() < 0.5 ? logFare : random.pickOne(Object.values(otherActions)))(driver),
  };
}
