import { and, eq, ne, sql } from 'drizzle-orm';

import type { PushToken } from '@/core/contract/alerts';

import { lockUserAgainstDeletion } from '../account/deletion';
import type { SessionInfo } from '../auth/sessions';
import type { Database } from '../database/connection';
import { pushTokens } from './tables';

const APPLE_TOKEN = /^[0-9a-f]{64,}$/i;

/** A device token belongs to the last session that sent it, whichever account had it before. */
export async function savePushToken(
  database: Database,
  { userId, tokenHash: sessionHash }: SessionInfo,
  { token, topics, platform, locale }: PushToken,
): Promise<void> {
  const fields = {
    token,
    topics,
    platform: platform ?? (APPLE_TOKEN.test(token) ? 'ios' : 'android'),
    locale: locale ?? null,
  };
  await database.transaction(async (transaction) => {
    await lockUserAgainstDeletion(transaction, userId);
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`push ${token}`}))`);
    await transaction
      .delete(pushTokens)
      .where(and(eq(pushTokens.token, token), ne(pushTokens.sessionHash, sessionHash)));
    await transaction
      .insert(pushTokens)
      .values({ ...fields, sessionHash, userId })
      .onConflictDoUpdate({ target: pushTokens.sessionHash, set: fields });
  });
}
