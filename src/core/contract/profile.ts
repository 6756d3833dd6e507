import { z } from 'zod';

import {
  allowNull,
  createTextSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  MAX_PHONE_LENGTH,
} from './fields';

export const DRIVER_TYPES = ['taxi', 'rideHail', 'both'] as const;
export const LOCALES = ['zh-Hant', 'en'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export const profileSchema = z.object({
  displayName: createTextSchema(MAX_NAME_LENGTH).trim().min(1),
  driverType: z.enum(DRIVER_TYPES),
  licenceLast4: allowNull(z.string().regex(/^\d{4}$/)),
  phone: allowNull(createTextSchema(MAX_PHONE_LENGTH)),
  locale: z.enum(LOCALES).default('zh-Hant'),
  theme: z.enum(THEME_CHOICES).default('system'),
  updatedAt: instantSchema,
});

export type Profile = z.output<typeof profileSchema>;
export type DriverType = Profile['driverType'];
export type Locale = Profile['locale'];
export type ThemeChoice = Profile['theme'];
