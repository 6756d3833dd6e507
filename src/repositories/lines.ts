import {
  MAX_LINES_PER_SHIFT,
  type ExpenseLine,
  type IncomeLine,
  type Shift,
} from '@/core/contract/shift';
import { countStoredLines } from '@/core/shifts/totals';
import { sortLines } from '@/core/sync/merge';
import { ensureAfter, toInstant } from '@/core/time';
import type { RecordTransaction } from '@/db/recordStore';

import { RuleError, type RepositoryParts } from './parts';
import { requireShift } from './shifts';

/** Half the server's limit, so that lines added on another phone still fit after the merge. */
const MAX_LINES_ON_PHONE = MAX_LINES_PER_SHIFT / 2;

interface LineByList {
  incomeLines: IncomeLine;
  expenseLines: ExpenseLine;
}

export type LineDetails<Line> = Omit<Line, 'id' | 'at' | 'updatedAt' | 'deletedAt'>;

export interface LineRepository<Line> {
  /**
   * Adds a line and returns its id. A line that already has `lineId` is replaced. On a closed
   * shift the line's `at` is the shift's end, which marks it as typed in afterwards.
   */
  add(shiftId: string, details: LineDetails<Line>, lineId?: string): Promise<string>;
  update(shiftId: string, lineId: string, changes: Partial<LineDetails<Line>>): Promise<void>;
  remove(shiftId: string, lineId: string): Promise<void>;
  restore(shiftId: string, lineId: string): Promise<void>;
}

export function createLineRepository<List extends keyof LineByList>(
  { records, now, uuid }: RepositoryParts,
  list: List,
): LineRepository<LineByList[List]> {
  type Line = LineByList[List];

  const getLines = (shift: Shift): Line[] => shift[list] as Line[];

  function putLine(transaction: RecordTransaction, shift: Shift, line: Line): void {
    const otherLines = getLines(shift).filter((other) => other.id !== line.id);
    transaction.put('shift', { ...shift, [list]: sortLines([...otherLines, line]) });
  }

  const update = (
    shiftId: string,
    lineId: string,
    changes: Partial<LineDetails<Line>> | Pick<IncomeLine, 'deletedAt'>,
  ): Promise<void> =>
    records.transact(async (transaction) => {
      const shift = await requireShift(transaction, shiftId);
      const line = getLines(shift).find(({ id }) => id === lineId);
      if (!line) throw new RuleError('recordMissing');
      const updatedAt = transaction.createStamp(line.updatedAt);
      putLine(transaction, shift, { ...line, ...changes, updatedAt });
    });

  return {
    add: (shiftId, details, lineId = uuid()) =>
      records.transact(async (transaction) => {
        const shift = await requireShift(transaction, shiftId);
        if (countStoredLines(shift) >= MAX_LINES_ON_PHONE) throw new RuleError('shiftFull');
        const replaced = getLines(shift).find(({ id }) => id === lineId);
        const at = shift.endAt ?? ensureAfter(now(), getLines(shift).at(-1)?.at ?? 0);
        const updatedAt = transaction.createStamp(replaced?.updatedAt);
        putLine(transaction, shift, {
          id: lineId,
          ...details,
          at,
          updatedAt,
          deletedAt: null,
        } as Line);
        return lineId;
      }),
    update,
    remove: (shiftId, lineId) => update(shiftId, lineId, { deletedAt: toInstant(now()) }),
    restore: (shiftId, lineId) => update(shiftId, lineId, { deletedAt: null }),
  };
}
