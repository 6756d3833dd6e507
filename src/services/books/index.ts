import { strToU8, zipSync } from 'fflate';

import { monthlyGoalSchema, type MonthlyGoal } from '@/core/books/goal';
import { buildOverview } from '@/core/books/overview';
import type { Period } from '@/core/periods';
import { selectShiftsInPeriod } from '@/core/shifts/totals';
import { formatIsoDate, toMillis, type Time } from '@/core/time';
import type { RecordState } from '@/db/recordState';
import { openStoredValue, type StoredValue } from '@/db/storedValue';
import { formatTaxYear } from '@/i18n/periodNames';

import type { DriverContext } from '../context';
import { loadHistorySince } from './completeness';
import {
  formatBookingsCsv,
  formatProfileCsv,
  formatShiftsCsv,
  formatVehiclesCsv,
} from './csvTables';
import { renderTaxSummary } from './taxSummary';

export interface ExportOptions {
  /** Marks the file as incomplete. Set it when `loadAllRecords` resolves to false. */
  isPartial: boolean;
}

export interface BooksServices {
  goal: StoredValue<MonthlyGoal | null>;
  shareShiftsCsv(range: Pick<Period, 'startAt' | 'endAt'>, options: ExportOptions): Promise<void>;
  shareTaxSummary(taxYear: Period, options: ExportOptions): Promise<void>;
  /** Shares a ZIP archive with one CSV file for each kind of record. */
  shareArchive(options: ExportOptions): Promise<void>;
  close(): Promise<void>;
}

/** ASCII in both languages, so that the name survives every mail client and file system. */
function buildBaseName(subject: string, { isPartial }: ExportOptions): string {
  return `Flagfall-${subject}${isPartial ? '-INCOMPLETE' : ''}`;
}

export async function openBooksServices(context: DriverContext): Promise<BooksServices> {
  const { accountStorage, records, i18n } = context;
  const { clock, fileSharing } = context.ports;
  const goal = await openStoredValue(
    accountStorage,
    'monthlyGoal',
    monthlyGoalSchema.nullable(),
    null,
  );

  async function readRecords(since?: Time): Promise<RecordState> {
    await loadHistorySince(records, since);
    return records.getState();
  }

  return {
    goal,

    async shareShiftsCsv(range, options) {
      const { shifts } = await readRecords(range.startAt);
      const dates = `${formatIsoDate(range.startAt)}-to-${formatIsoDate(toMillis(range.endAt) - 1)}`;
      await fileSharing.shareFile({
        name: `${buildBaseName(dates, options)}.csv`,
        mimeType: 'text/csv',
        content: formatShiftsCsv(selectShiftsInPeriod(shifts, range), clock.now(), i18n.t),
      });
    },

    async shareTaxSummary(period, options) {
      const { shifts, profile } = await readRecords(period.startAt);
      const now = clock.now();
      const taxYear = buildOverview(shifts, period, now);
      await fileSharing.sharePdf(
        buildBaseName(`tax-year-${formatTaxYear(period).replace('/', '-')}`, options),
        renderTaxSummary(
          { taxYear, driverName: profile?.displayName ?? '', now, ...options },
          i18n,
        ),
      );
    },

    async shareArchive(options) {
      const { shifts, bookings, vehicles, profile } = await readRecords();
      const now = clock.now();
      const files = {
        'shifts.csv': strToU8(formatShiftsCsv(shifts, now, i18n.t)),
        'bookings.csv': strToU8(formatBookingsCsv(bookings, now, i18n.t)),
        'vehicles.csv': strToU8(formatVehiclesCsv(vehicles, i18n.t)),
        'profile.csv': strToU8(formatProfileCsv(profile, goal.getState(), i18n.t)),
      };
      await fileSharing.shareFile({
        name: `${buildBaseName(`records-${formatIsoDate(now)}`, options)}.zip`,
        mimeType: 'application/zip',
        // Uncompressed: deflate is five times slower without a JIT, and ten years is only 11 MB.
        content: zipSync(files, { level: 0 }),
      });
    },

    close: () => fileSharing.deleteSharedFiles(),
  };
}
