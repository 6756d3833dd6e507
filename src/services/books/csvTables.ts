import type { TFunction } from 'i18next';

import { getBookingStatus } from '@/core/bookings/schedule';
import type { MonthlyGoal } from '@/core/books/goal';
import { isDuringShift } from '@/core/books/timedFares';
import type { Booking } from '@/core/contract/booking';
import type { Profile } from '@/core/contract/profile';
import type { ExpenseLine, IncomeLine, Shift } from '@/core/contract/shift';
import type { Vehicle } from '@/core/contract/vehicle';
import { formatCsv, type CsvCell } from '@/core/csv';
import { excludeDeleted, getShiftDurationMs } from '@/core/shifts/totals';
import { formatClockTime, formatIsoDate, HOUR_MS, type Instant } from '@/core/time';

type Column<Row> = [header: string, getCell: (row: Row) => CsvCell];

const SHIFT_COLUMNS = ['date', 'start', 'end', 'plate'] as const;
const LINE_COLUMNS = ['type', 'category', 'time', 'income', 'expense', 'net'] as const;
const FIRST_ROW_COLUMNS = ['hours', 'note'] as const;

/** Hong Kong time, in a form that Excel reads as a date in every locale. */
function formatDateTime(instant: Instant): string {
  return `${formatIsoDate(instant)} ${formatClockTime(instant)}`;
}

function formatTable<Row>(rows: readonly Row[], columns: Column<Row>[]): string {
  return formatCsv([
    columns.map(([header]) => header),
    ...rows.map((row) => columns.map(([, getCell]) => getCell(row))),
  ]);
}

/**
 * One row for each line, and one for a shift that has none. A shift's hours and note are on its
 * first row only, so that every numeric column can be summed. `shifts` is ordered latest first.
 */
export function formatShiftsCsv(shifts: readonly Shift[], now: number, t: TFunction): string {
  // Looked up once, because a call to `t` costs more than the rest of a row.
  const methodNames = t('shifts.methods', { returnObjects: true });
  const kindNames = t('shifts.kinds', { returnObjects: true });
  const incomeName = t('shifts.income');
  const expenseName = t('exporting.expenseType');

  function listLineCells(line: IncomeLine | ExpenseLine, shift: Shift): CsvCell[] {
    const time = isDuringShift(line.at, shift) ? formatClockTime(line.at) : null;
    return 'method' in line
      ? [incomeName, methodNames[line.method], time, line.amountHkd, null, line.amountHkd]
      : [expenseName, kindNames[line.kind], time, null, line.amountHkd, -line.amountHkd];
  }

  function listShiftRows(shift: Shift): CsvCell[][] {
    const shiftCells = [
      formatIsoDate(shift.startAt),
      formatDateTime(shift.startAt),
      shift.endAt && formatDateTime(shift.endAt),
      shift.vehiclePlate,
    ];
    const hours = Number((getShiftDurationMs(shift, now) / HOUR_MS).toFixed(2));
    const lines = excludeDeleted([...shift.incomeLines, ...shift.expenseLines]);
    const [firstCells = LINE_COLUMNS.map(() => null), ...otherCells] = lines.map((line) =>
      listLineCells(line, shift),
    );
    return [
      [...shiftCells, ...firstCells, hours, shift.note],
      ...otherCells.map((lineCells) => [...shiftCells, ...lineCells, null, null]),
    ];
  }

  return formatCsv([
    [...SHIFT_COLUMNS, ...LINE_COLUMNS, ...FIRST_ROW_COLUMNS].map((column) =>
      t(`exporting.columns.${column}`),
    ),
    ...[...shifts].reverse().flatMap(listShiftRows),
  ]);
}

export function formatBookingsCsv(bookings: readonly Booking[], now: number, t: TFunction): string {
  return formatTable(bookings, [
    [t('exporting.columns.pickupAt'), (booking) => formatDateTime(booking.pickupAt)],
    [t('exporting.columns.passenger'), (booking) => booking.passengerName],
    [t('profile.phone'), (booking) => booking.passengerPhone],
    [t('exporting.columns.pickup'), (booking) => booking.pickupAddress],
    [t('exporting.columns.dropoff'), (booking) => booking.dropoffAddress],
    [t('exporting.columns.price'), (booking) => booking.priceHkd],
    [t('exporting.columns.priceMode'), (booking) => t(`exporting.priceModes.${booking.priceMode}`)],
    [t('exporting.columns.flight'), (booking) => booking.flightNo],
    [t('exporting.columns.reminder'), (booking) => booking.reminderMin],
    [
      t('exporting.columns.status'),
      (booking) => t(`bookings.statuses.${getBookingStatus(booking, now)}`),
    ],
    [t('exporting.columns.note'), (booking) => booking.note],
  ]);
}

export function formatVehiclesCsv(vehicles: readonly Vehicle[], t: TFunction): string {
  return formatTable(vehicles, [
    [t('vehicles.plate'), (vehicle) => vehicle.plate],
    [t('vehicles.type'), (vehicle) => t(`vehicles.types.${vehicle.type}`)],
    [t('vehicles.seats'), (vehicle) => vehicle.seats],
    [t('vehicles.fuel'), (vehicle) => t(`vehicles.fuels.${vehicle.fuel}`)],
    [t('vehicles.fleetName'), (vehicle) => vehicle.fleetName],
    [t('vehicles.shiftRent'), (vehicle) => vehicle.shiftRentHkd],
    [t('vehicles.isDefault'), (vehicle) => (vehicle.isDefault ? t('vehicles.default') : null)],
  ]);
}

export function formatProfileCsv(
  profile: Profile | null,
  goal: MonthlyGoal | null,
  t: TFunction,
): string {
  return formatTable(profile ? [profile] : [], [
    [t('profile.displayName'), (row) => row.displayName],
    [t('exporting.columns.driverType'), (row) => t(`profile.driverTitles.${row.driverType}`)],
    [t('profile.licenceLast4'), (row) => row.licenceLast4],
    [t('profile.phone'), (row) => row.phone],
    [t('goal.title'), () => goal?.netHkd],
    [t('goal.shiftsPerWeek'), () => goal?.shiftsPerWeek],
  ]);
}
