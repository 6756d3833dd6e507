/** What a message says about one field. A doubtful null is mentioned but ambiguous. */
export interface Reading<Value> {
  value: Value | null;
  isDoubtful: boolean;
}

export const NOT_FOUND: Reading<never> = { value: null, isDoubtful: false };
export const AMBIGUOUS: Reading<never> = { value: null, isDoubtful: true };

function removeDuplicates<Value>(values: readonly Value[]): Value[] {
  return Array.from(new Set(values));
}

/** The first of `values`, doubtful if another differs from it. */
export function chooseFirst<Value>(values: readonly Value[]): Reading<Value> {
  return { value: values[0] ?? null, isDoubtful: removeDuplicates(values).length > 1 };
}

/** The one distinct member of `values`, or null. */
export function getOnlyValue<Value>(values: readonly Value[]): Value | null {
  const { value, isDoubtful } = chooseFirst(values);
  return isDoubtful ? null : value;
}
