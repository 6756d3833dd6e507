import { TAXI_TYPES, type TaxiType } from '@/core/contract/vehicle';

export const CROSS_HARBOUR = /cross[- ]?harbou?r|過海/i;

const TAXI_TYPE_PATTERNS: Record<TaxiType, RegExp> = {
  // Only urban taxis serve both sides of the harbour.
  urbanTaxi: new RegExp(`urban|\\bred\\b|市區|紅|${CROSS_HARBOUR.source}`, 'i'),
  ntTaxi: /\bN\.?T(\b|taxi)|new territories|\bgreen\b|新界|綠/i,
  lantauTaxi: /lantau|\bblue\b|大嶼山|藍/i,
};

/** The taxi types that `text` names, by area or by colour. */
export function findTaxiTypes(text: string): TaxiType[] {
  return TAXI_TYPES.filter((type) => TAXI_TYPE_PATTERNS[type].test(text));
}
