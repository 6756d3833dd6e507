import { z } from 'zod';

export class SettingsError extends Error {}

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// address')
    // A Unix socket's address has no host, which URL would refuse.
    .refine(
      (url) => URL.canParse(url.replace('@/', '@host/')),
      'expected special characters in the password to be percent-encoded',
    ),
});

export const apiSettingsSchema = databaseSettingsSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string().includes('@', { error: 'expected an e-mail address' }),
  AUTH_SECRET: z.string().min(32, 'expected at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('expected a whole number').int().min(0).max(65_535).default(8787),
  TRUSTED_PROXY_COUNT: z.coerce.number('expected a whole number').int().min(0).default(0),
});

/** Reads settings from the environment. The error names each bad setting, never its value. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  environment: Record<string, string | undefined>,
): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in given
      ? `Setting ${name} is invalid: ${issue.message}`
      : `Setting ${name} is missing`;
  });
  throw new SettingsError(lines.join('\n'));
}
