import { parseDecimal, type DecimalProblem, type Parsed } from './decimal';

export const MAX_AMOUNT_HKD = 999_999.9;

/** All money arithmetic is in whole tenths of a dollar, where floating point is exact. */
export function toTenths(amountHkd: number): number {
  return Math.round(amountHkd * 10);
}

export function fromTenths(tenths: number): number {
  return tenths / 10;
}

export function sumHkd(amountsHkd: readonly number[]): number {
  return fromTenths(amountsHkd.reduce((total, amount) => total + toTenths(amount), 0));
}

export function subtractHkd(minuendHkd: number, subtrahendHkd: number): number {
  return fromTenths(toTenths(minuendHkd) - toTenths(subtrahendHkd));
}

/** `amountHkd` × `numerator` / `denominator`, both integers, rounded once and half up. */
export function multiplyHkd(amountHkd: number, numerator: number, denominator: number): number {
  return fromTenths(Math.round((toTenths(amountHkd) * numerator) / denominator));
}

export interface AmountFormat {
  /** Writes whole dollars as `29.0`, as a meter does. */
  fixedDecimal?: boolean;
}

/** `1,046.5`, `1,104` or `−80`. */
export function formatAmount(amountHkd: number, { fixedDecimal }: AmountFormat = {}): string {
  const tenths = toTenths(amountHkd);
  const magnitude = Math.abs(tenths);
  const dollars = String(Math.floor(magnitude / 10)).replace(/\B(?=(\d{3})+$)/g, ',');
  const fraction = fixedDecimal || magnitude % 10 !== 0 ? `.${magnitude % 10}` : '';
  return `${tenths < 0 ? '−' : ''}${dollars}${fraction}`;
}

/** `HK$1,046.5` or `−HK$80`. */
export function formatHkd(amountHkd: number, format?: AmountFormat): string {
  return `${amountHkd < 0 ? '−' : ''}HK$${formatAmount(Math.abs(amountHkd), format)}`;
}

export function parseAmount(text: string): Parsed<number, DecimalProblem> {
  const withoutCurrency = text
    .normalize('NFKC')
    .trim()
    .replace(/^(HKD|HK ?\$|\$|港幣)|(HKD|港元|元|蚊)$/gi, '');
  return parseDecimal(withoutCurrency, { decimalPlaces: 1, max: MAX_AMOUNT_HKD });
}
