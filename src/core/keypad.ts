export type KeypadKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '.' | 'delete';

const PARTIAL_AMOUNT = /^\d{1,5}(\.\d?)?$/;

/** Returns the amount text after a key press. A key that would make it invalid is ignored. */
export function applyKeypadKey(amountText: string, key: KeypadKey): string {
  if (key === 'delete') return amountText.slice(0, -1);
  const next = `0${amountText}${key}`.replace(/^0+(?=\d)/, '');
  return PARTIAL_AMOUNT.test(next) ? next : amountText;
}
