import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { CODE_LENGTH } from '@/core/contract/auth';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@/core/time';

import { ApiError } from '../http/errors';
import {
  enforceRateLimit,
  incrementCounter,
  readCounter,
  type RateLimit,
} from '../limits/rateCounters';
import type { ApiParts } from '../parts';
import { composeCodeMail } from './codeMail';
import { signInCodes } from './tables';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const FAILURES_PER_ADDRESS: RateLimit = { name: 'code-failures', maxCount: 10, windowMs: DAY_MS };
const SENDS_PER_ADDRESS: RateLimit = { name: 'code-sends', maxCount: 6, windowMs: HOUR_MS };
/** Loose, because a mobile carrier puts many drivers behind one IP address. */
const SENDS_PER_IP: RateLimit = { name: 'code-sends-ip', maxCount: 600, windowMs: HOUR_MS };
const SENDS_OVERALL: RateLimit = { name: 'code-sends-all', maxCount: 20_000, windowMs: HOUR_MS };

export function computeHmac(authSecret: string, text: string): string {
  return createHmac('sha256', authSecret).update(text).digest('hex');
}

/** Mails a new code, which replaces any earlier one for `email`. */
export async function sendCode(
  parts: ApiParts,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { database, mailer, logger, authSecret } = parts;
  const now = parts.now();
  const addressHash = computeHmac(authSecret, email);
  await enforceRateLimit(database, SENDS_PER_IP, computeHmac(authSecret, clientAddress), now);
  await enforceRateLimit(database, SENDS_PER_ADDRESS, addressHash, now);
  await enforceRateLimit(database, SENDS_OVERALL, 'all', now);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const row = {
    addressHash,
    codeHash: computeHmac(authSecret, `${email} ${code}`),
    attemptCount: 0,
    expiresAt: toInstant(now + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: row });
  try {
    await mailer.send(composeCodeMail(email, code, CODE_LIFETIME_MINUTES));
  } catch (error) {
    logger.error({ error }, 'code mail failed');
    throw new ApiError(503, 'mail_failed');
  }
}

/** Uses up the code of `email`, or throws. The row lock makes parallel guesses count in turn. */
export async function consumeCode(parts: ApiParts, email: string, code: string): Promise<void> {
  const now = parts.now();
  const addressHash = computeHmac(parts.authSecret, email);
  const guessHash = computeHmac(parts.authSecret, `${email} ${code}`);
  const isThisAddress = eq(signInCodes.addressHash, addressHash);

  // The refusal is returned rather than thrown, because a throw would roll back the counters.
  const refusal = await parts.database.transaction(async (transaction) => {
    const [stored] = await transaction
      .select()
      .from(signInCodes)
      .where(isThisAddress)
      .for('update');
    const failureCount = await readCounter(transaction, FAILURES_PER_ADDRESS, addressHash, now);
    if (failureCount >= FAILURES_PER_ADDRESS.maxCount)
      return new ApiError(429, 'too_many_failures');
    if (
      !stored ||
      stored.expiresAt <= toInstant(now) ||
      stored.attemptCount >= MAX_ATTEMPTS_PER_CODE
    ) {
      return new ApiError(422, 'code_expired', ['code']);
    }
    if (timingSafeEqual(Buffer.from(stored.codeHash), Buffer.from(guessHash))) {
      await transaction.delete(signInCodes).where(isThisAddress);
      return null;
    }
    await transaction
      .update(signInCodes)
      .set({ attemptCount: stored.attemptCount + 1 })
      .where(isThisAddress);
    await incrementCounter(transaction, FAILURES_PER_ADDRESS, addressHash, now);
    return new ApiError(422, 'code_wrong', ['code']);
  });
  if (refusal) throw refusal;
}
