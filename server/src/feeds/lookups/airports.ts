import type { Bilingual } from '@/core/contract/bilingual';

import airportsJson from './airports.json';

const AIRPORTS = new Map(Object.entries(airportsJson));

/** The cities of a flight's stops, in flying order. An airport not in the table shows its code. */
export function describeOrigins(codes: string[]): Bilingual {
  const joinNames = (language: keyof Bilingual): string =>
    codes.map((code) => AIRPORTS.get(code)?.[language] ?? code).join(' / ');
  return { zh: joinNames('zh'), en: joinNames('en') };
}
