import { formatClockTime, formatIsoDate, type Instant, type Time } from '@/core/time';

export function formatHongKongTime(time: Time): string {
  return `${formatIsoDate(time)} ${formatClockTime(time)}`;
}

export function describeExpiry(expiresAt: Instant | null): string {
  return expiresAt ? `until ${formatIsoDate(expiresAt)}` : 'with no end date';
}

/** Prints `rows` in aligned columns under `headers`, or `emptyMessage` if there are none. */
export function printTable(headers: string[], rows: string[][], emptyMessage: string): void {
  const table = [headers, ...rows];
  const widths = headers.map((_, index) =>
    Math.max(...table.map((row) => row[index]?.length ?? 0)),
  );
  const formatRow = (row: string[]): string =>
    row
      .map((cell, index) => cell.padEnd(widths[index] ?? 0))
      .join('  ')
      .trimEnd();
  console.log(rows.length > 0 ? table.map(formatRow).join('\n') : emptyMessage);
}
