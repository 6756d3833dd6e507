import type { ExpenseKind, ExpenseLine, IncomeLine, Shift } from '@/core/contract/shift';
import { isOpenShift, resolveOpenShifts } from '@/core/shifts/openShifts';
import type { PastShift, ShiftDetails } from '@/core/shifts/shiftForm';
import { sortLines } from '@/core/sync/merge';
import { ensureAfter, toInstant, type Instant } from '@/core/time';
import { findDefaultVehicle } from '@/core/vehicles';
import type { RecordTransaction } from '@/db/recordStore';

import { RuleError, type RepositoryParts } from './parts';

export interface ShiftRepository {
  /**
   * Starts a shift on the default vehicle and returns its id. An open shift is closed only if it
   * is `closingShiftId`; any other open shift is returned as it is, so a repeated call is harmless.
   */
  start(closingShiftId?: string): Promise<string>;
  stop(id: string): Promise<void>;
  createPast(past: PastShift): Promise<string>;
  update(id: string, changes: Partial<ShiftDetails>): Promise<void>;
  remove(id: string): Promise<void>;
}

export async function requireShift(transaction: RecordTransaction, id: string): Promise<Shift> {
  const entry = await transaction.get('shift', id);
  if (!entry) throw new RuleError('recordMissing');
  return entry.record;
}

function findPlate({ state }: RecordTransaction, vehicleId: string | null): string {
  return state.vehicles.find((vehicle) => vehicle.id === vehicleId)?.plate ?? '';
}

function buildShift(transaction: RecordTransaction, id: string, details: ShiftDetails): Shift {
  const updatedAt = transaction.createStamp();
  return {
    id,
    ...details,
    vehiclePlate: findPlate(transaction, details.vehicleId),
    endUpdatedAt: updatedAt,
    updatedAt,
    deletedAt: null,
    incomeLines: [],
    expenseLines: [],
  };
}

function buildLineFields(shift: Shift, id: string, amountHkd: number): Omit<IncomeLine, 'method'> {
  return {
    id,
    amountHkd,
    at: shift.endAt ?? shift.startAt,
    updatedAt: shift.updatedAt,
    deletedAt: null,
  };
}

function addExpense(
  shift: Shift,
  id: string,
  kind: ExpenseKind,
  amountHkd: number | null | undefined,
): Shift {
  if (!amountHkd) return shift;
  const line = { ...buildLineFields(shift, id, amountHkd), kind };
  return { ...shift, expenseLines: sortLines([...shift.expenseLines, line]) };
}

function setEnd(transaction: RecordTransaction, shift: Shift, endAt: Instant | null): Shift {
  return { ...shift, endAt, endUpdatedAt: transaction.createStamp(shift.endUpdatedAt) };
}

export function createShiftRepository({ records, now, uuid }: RepositoryParts): ShiftRepository {
  function closeNow(transaction: RecordTransaction, shift: Shift): Shift {
    return isOpenShift(shift)
      ? setEnd(transaction, shift, ensureAfter(now(), shift.startAt))
      : shift;
  }

  return {
    start: (closingShiftId) =>
      records.transact(async (transaction) => {
        const { openShift, vehicles } = transaction.state;
        if (openShift && openShift.id !== closingShiftId) return openShift.id;

        const id = uuid();
        const vehicle = findDefaultVehicle(vehicles);
        const startAt = ensureAfter(now(), openShift?.startAt ?? 0);
        const details = { startAt, endAt: null, vehicleId: vehicle?.id ?? null, note: null };
        const started = addExpense(
          buildShift(transaction, id, details),
          id,
          'rent',
          vehicle?.shiftRentHkd,
        );
        for (const shift of resolveOpenShifts(openShift ? [openShift, started] : [started])) {
          transaction.put('shift', shift);
        }
        return id;
      }),

    stop: (id) =>
      records.transact(async (transaction) => {
        transaction.put('shift', closeNow(transaction, await requireShift(transaction, id)));
      }),

    createPast: ({ incomeHkd, rentHkd, fuelHkd, ...details }) =>
      records.transact(async (transaction) => {
        let shift = buildShift(transaction, uuid(), details);
        shift = addExpense(shift, uuid(), 'rent', rentHkd);
        shift = addExpense(shift, uuid(), 'fuel', fuelHkd);
        const incomeLines: IncomeLine[] = incomeHkd
          ? [{ ...buildLineFields(shift, uuid(), incomeHkd), method: 'cash' }]
          : [];
        transaction.put('shift', { ...shift, incomeLines });
        return shift.id;
      }),

    update: (id, { endAt, ...header }) =>
      records.transact(async (transaction) => {
        const { openShift } = transaction.state;
        if (endAt === null && openShift && openShift.id !== id) {
          throw new RuleError('shiftAlreadyOpen');
        }
        const stored = await requireShift(transaction, id);
        let shift = endAt === undefined ? stored : setEnd(transaction, stored, endAt);
        if (header.vehicleId !== undefined) {
          shift = { ...shift, vehiclePlate: findPlate(transaction, header.vehicleId) };
        }
        const isReopeningDeleted = endAt === null && stored.deletedAt !== null;
        if (Object.keys(header).length > 0 || isReopeningDeleted) {
          const updatedAt = transaction.createStamp(shift.updatedAt);
          shift = { ...shift, ...header, updatedAt, deletedAt: null };
        }
        if (shift !== stored) transaction.put('shift', shift);
      }),

    remove: (id) =>
      records.transact(async (transaction) => {
        const deletedAt = toInstant(now());
        // A tombstone keeps its stamp, or it would delete a line that another phone has restored.
        const markDeleted = <Part extends Shift | IncomeLine | ExpenseLine>(part: Part): Part =>
          part.deletedAt
            ? part
            : { ...part, updatedAt: transaction.createStamp(part.updatedAt), deletedAt };
        const shift = closeNow(transaction, await requireShift(transaction, id));
        transaction.put('shift', {
          ...markDeleted(shift),
          incomeLines: shift.incomeLines.map(markDeleted),
          expenseLines: shift.expenseLines.map(markDeleted),
        });
      }),
  };
}
