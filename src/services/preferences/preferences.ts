import { z } from 'zod';

import { LOCALES, THEME_CHOICES } from '@/core/contract/profile';
import { INCOME_METHODS } from '@/core/contract/shift';
import type { KeyValueStorage } from '@/db/keyValueStorage';
import { openStoredValue, type StoredValue } from '@/db/storedValue';

export const TEXT_SCALES = [1, 1.25, 1.5, 2] as const;

/** Choices that belong to this phone. Null means that the driver has not chosen here. */
const preferencesSchema = z.object({
  locale: z.enum(LOCALES).nullable().default(null),
  theme: z.enum(THEME_CHOICES).nullable().default(null),
  textScale: z.literal(TEXT_SCALES).default(1),
  methodKeys: z.array(z.enum(INCOME_METHODS)).length(4).nullable().default(null),
  /** The language in which saved amounts are spoken. Null keeps the phone silent. */
  speechLocale: z.enum(LOCALES).nullable().default(null),
});

export type Preferences = z.output<typeof preferencesSchema>;

export function openPreferences(storage: KeyValueStorage): Promise<StoredValue<Preferences>> {
  return openStoredValue(storage, 'preferences', preferencesSchema, preferencesSchema.parse({}));
}
