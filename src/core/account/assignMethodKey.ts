import type { IncomeMethod } from '../contract/shift';

/** Puts `next` on the key that shows `current`. If another key shows `next`, the two swap. */
export function assignMethodKey(
  keys: readonly IncomeMethod[],
  current: IncomeMethod,
  next: IncomeMethod,
): IncomeMethod[] {
  return keys.map((method) => {
    if (method === current) return next;
    return method === next ? current : method;
  });
}
