import { ImportError } from '../../info/importError';
import type { Cell, Row } from './table';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const DATE_FIELD = /^(date|validFrom|validTo|priceMonth|.*At)$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.](\d{1,2})(?=[-/.]\d{2})/;

function getLeadingNumbers({ field, text }: Cell): [number, number] | undefined {
  const match = DATE_FIELD.test(field) ? YEAR_LAST_DATE.exec(text) : null;
  return match ? [Number(match[1]), Number(match[2])] : undefined;
}

function inferDateOrder(rows: Row[]): DateOrder | undefined {
  const pairs = rows.flatMap((row) => row.cells.map(getLeadingNumbers));
  if (pairs.some((pair) => pair && pair[0] > 12)) return 'dmy';
  return pairs.some((pair) => pair && pair[1] > 12) ? 'mdy' : undefined;
}

/** Puts the day first in dates such as `1/2/2027`. Refuses them where nothing shows the order. */
export function applyDateOrder(rows: Row[], givenOrder: DateOrder | undefined): Row[] {
  const order = givenOrder ?? inferDateOrder(rows);
  return rows.map(({ location, cells }) => ({
    location,
    cells: cells.map((cell) => {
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
