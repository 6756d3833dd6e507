import { z } from 'zod';

/** Higher than the limit on items, as a file also has blank rows or rows of other subjects. */
export const MAX_ROW_COUNT = 20_000;

/** Checks the count before the rows, so that an oversized list is refused at once. */
export function createRowsSchema<Row>(
  rowSchema: z.ZodType<Row>,
  maxCount = MAX_ROW_COUNT,
): z.ZodType<Row[]> {
  return z.array(z.unknown()).max(maxCount, `more than ${maxCount} rows`).pipe(z.array(rowSchema));
}
