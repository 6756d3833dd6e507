import { z } from 'zod';

import { createTextSchema } from './fields';
import type { Locale } from './profile';

const MAX_TEXT_LENGTH = 10_000;
const textSchema = createTextSchema(MAX_TEXT_LENGTH).optional();

export const bilingualSchema = z.object({ zh: textSchema, en: textSchema });

export type Bilingual = z.output<typeof bilingualSchema>;

/** The text in `locale`, or in the other language where that is missing. */
export function pickText(text: Bilingual | null | undefined, locale: Locale): string {
  return (locale === 'en' ? text?.en || text?.zh : text?.zh || text?.en) ?? '';
}
