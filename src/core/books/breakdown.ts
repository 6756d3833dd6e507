import {
  EXPENSE_KINDS,
  INCOME_METHODS,
  type ExpenseKind,
  type IncomeMethod,
  type Shift,
} from '../contract/shift';
import { sumHkd } from '../money';
import { excludeDeleted } from '../shifts/totals';

export interface CategoryTotal<Category> {
  category: Category;
  amountHkd: number;
  lineCount: number;
}

function sumByCategory<Category, Line extends { amountHkd: number }>(
  categories: readonly Category[],
  lines: readonly Line[],
  getCategory: (line: Line) => Category,
): CategoryTotal<Category>[] {
  return categories.map((category) => {
    const amounts = lines
      .filter((line) => getCategory(line) === category)
      .map((line) => line.amountHkd);
    return { category, amountHkd: sumHkd(amounts), lineCount: amounts.length };
  });
}

/** One total for every method, used or not, in the order of `INCOME_METHODS`. */
export function sumIncomeByMethod(shifts: readonly Shift[]): CategoryTotal<IncomeMethod>[] {
  const lines = shifts.flatMap((shift) => excludeDeleted(shift.incomeLines));
  return sumByCategory(INCOME_METHODS, lines, (line) => line.method);
}

/** One total for every kind, used or not, in the order of `EXPENSE_KINDS`. */
export function sumExpensesByKind(shifts: readonly Shift[]): CategoryTotal<ExpenseKind>[] {
  const lines = shifts.flatMap((shift) => excludeDeleted(shift.expenseLines));
  return sumByCategory(EXPENSE_KINDS, lines, (line) => line.kind);
}
