import { z } from 'zod';

import { idSchema } from './fields';

export const CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .max(254)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .overwrite((address) => address.replace(/。/g, '.'))
  .pipe(z.email());

const codeSchema = z
  .string()
  .max(40)
  .normalize('NFKC')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = z.object({ email: emailSchema, code: codeSchema });

export const acknowledgementSchema = z.object({ ok: z.literal(true) });

export const sessionGrantSchema = z.object({
  token: z.string(),
  userId: idSchema,
  email: z.string(),
  profileExists: z.boolean(),
});

export type SessionGrant = z.output<typeof sessionGrantSchema>;

/** Finds the code in what was typed or pasted, which may be a whole line of the mail. */
export function extractCode(text: string): string | undefined {
  const candidates = [text, ...text.split(/\D+/)];
  return candidates.map((candidate) => codeSchema.safeParse(candidate).data).find(Boolean);
}
