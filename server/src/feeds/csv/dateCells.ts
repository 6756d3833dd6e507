import { DAY_MS, MINUTE_MS, toInstant } from '@/core/time';

import { ImportError } from '../../info/importError';
import type { Cell, Row } from './table';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const DATE_FIELD = /^(date|validFrom|validTo|priceMonth|.*At)$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})(?=[-/.]\d{2})/;
/** A spreadsheet's count of days, as a cell shows it after losing its date format. */
const SERIAL_DATE = /^[4-6]\d{4}([.,]\d+)?$/;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

function formatSerialDate(text: string): string {
  const days = Number(text.replace(',', '.'));
  const wallClock = toInstant(
    SERIAL_EPOCH_MS + Math.round((days * DAY_MS) / MINUTE_MS) * MINUTE_MS,
  );
  return wallClock.slice(0, (Number.isInteger(days) ? 'YYYY-MM-DD' : 'YYYY-MM-DDTHH:mm').length);
}

function getLeadingNumbers({ field, text }: Cell): [number, number] | undefined {
  const match = DATE_FIELD.test(field) ? YEAR_LAST_DATE.exec(text) : null;
  return match ? [Number(match[1]), Number(match[2])] : undefined;
}

function inferDateOrder(rows: Row[]): DateOrder | undefined {
  const pairs = rows.flatMap((row) => row.cells.map(getLeadingNumbers));
  if (pairs.some((pair) => pair && pair[0] > 12)) return 'dmy';
  return pairs.some((pair) => pair && pair[1] > 12) ? 'mdy' : undefined;
}

/** Writes serial dates out, and puts the day first in `1/2/2027` or refuses it as ambiguous. */
export function normalizeDateCells(rows: Row[], givenOrder: DateOrder | undefined): Row[] {
  const order = givenOrder ?? inferDateOrder(rows);
  return rows.map(({ location, cells }) => ({
    location,
    cells: cells.map((cell) => {
      if (DATE_FIELD.test(cell.field) && SERIAL_DATE.test(cell.text)) {
        return { ...cell, text: formatSerialDate(cell.text) };
      }
      const pair = getLeadingNumbers(cell);
      if (!pair || pair[0] === pair[1] || order === 'dmy') return cell;
      if (order === 'mdy') return { ...cell, text: cell.text.replace(YEAR_LAST_DATE, '$2/$1') };
      throw new ImportError(
        `${location}, column "${cell.header}": "${cell.text}" can be read day first or month first. ` +
          'Pass --date-order dmy or mdy, or write YYYY-MM-DD.',
      );
    }),
  }));
}
