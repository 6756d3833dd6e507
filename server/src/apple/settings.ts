import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import { APPLE_ISSUER, APPLE_RETURN_PATH } from '@/core/contract/apple';

import { readSettings } from '../settings';
import type { AppleSettings } from './client';

const privateKeySchema = z.string().transform((pem, context) => {
  try {
    // An environment file often holds the key on one line, with `\n` for each line break.
    return createPrivateKey(pem.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('expected the contents of the .p8 key file');
    return z.NEVER;
  }
});

const appleSettingsSchema = z.object({
  APPLE_SERVICES_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: privateKeySchema,
  APPLE_RETURN_URL: z
    .url({ protocol: /^https$/, error: 'expected an https:// address' })
    .endsWith(APPLE_RETURN_PATH, `expected an address that ends in ${APPLE_RETURN_PATH}`),
});

/** Returns null if no Apple setting is given. With any one given, all are required. */
export function readAppleSettings(
  environment: Record<string, string | undefined>,
): AppleSettings | null {
  if (!Object.keys(appleSettingsSchema.shape).some((name) => environment[name])) return null;
  const settings = readSettings(appleSettingsSchema, environment);
  return {
    issuer: APPLE_ISSUER,
    servicesId: settings.APPLE_SERVICES_ID,
    teamId: settings.APPLE_TEAM_ID,
    keyId: settings.APPLE_KEY_ID,
    privateKey: settings.APPLE_PRIVATE_KEY,
    returnUrl: settings.APPLE_RETURN_URL,
  };
}
