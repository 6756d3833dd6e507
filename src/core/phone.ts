import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

import type { Parsed } from './decimal';

/** Parses a number as typed, to E.164. One without a country code is taken as Hong Kong's. */
export function parsePhone(text: string): Parsed<string, 'invalidPhone'> {
  const phone = parsePhoneNumberFromString(text.normalize('NFKC'), 'HK');
  return phone?.isValid()
    ? { ok: true, value: phone.number }
    : { ok: false, problem: 'invalidPhone' };
}

/** `9123 4567` for Hong Kong, and the international form for elsewhere. */
export function formatPhone(storedPhone: string): string {
  const phone = parsePhoneNumberFromString(storedPhone, 'HK');
  if (!phone) return storedPhone;
  return phone.country === 'HK' ? phone.formatNational() : phone.formatInternational();
}
