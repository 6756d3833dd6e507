export type DecimalProblem = 'required' | 'notNumber' | 'negative' | 'tooPrecise' | 'tooLarge';

export type Parsed<Value, Problem> = { ok: true; value: Value } | { ok: false; problem: Problem };

export interface DecimalLimits {
  decimalPlaces: number;
  max: number;
}

const GROUPED_THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const PLAIN_DECIMAL = /^(\d+\.?\d*|\.\d+)$/;

/** Parses a non-negative number as typed: full-width digits, `。` or `,` as the point, `1,200`. */
export function parseDecimal(text: string, limits: DecimalLimits): Parsed<number, DecimalProblem> {
  const typed = text.normalize('NFKC').trim().replace(/。/g, '.');
  if (typed === '') return { ok: false, problem: 'required' };
  if (/^[-−–]/.test(typed)) return { ok: false, problem: 'negative' };

  const plain = GROUPED_THOUSANDS.test(typed)
    ? typed.replace(/[, ]/g, '')
    : typed.replace(',', '.');
  if (!PLAIN_DECIMAL.test(plain)) return { ok: false, problem: 'notNumber' };

  // One trailing zero is cents (87.50). Two may be a thousands group (1.200), so they are refused.
  const fraction = (plain.split('.')[1] ?? '').replace(/0$/, '');
  if (fraction.length > limits.decimalPlaces) return { ok: false, problem: 'tooPrecise' };

  const value = Number(plain);
  return value > limits.max ? { ok: false, problem: 'tooLarge' } : { ok: true, value };
}
