import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { eq, sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { accepts } from 'hono/accepts';
import { z } from 'zod';

import { instantSchema } from '@/core/contract/fields';
import { INFO_KINDS, type InfoKind, type InfoReply } from '@/core/contract/info';
import { toMillis } from '@/core/time';

import type { SignedInEnv } from '../auth/sessions';
import { readQuery } from '../http/validation';
import type { ApiParts } from '../parts';
import { infoLists } from './tables';

const compress = promisify(gzip);

const infoQuerySchema = z.object({
  kind: z.enum(INFO_KINDS),
  since: instantSchema.or(z.literal('')).optional(),
});

type ListTimes = Pick<typeof infoLists.$inferSelect, 'updatedAt' | 'fetchedAt' | 'quietAt'>;

interface EncodedReply {
  plain: Buffer<ArrayBuffer>;
  gzipped: Buffer<ArrayBuffer>;
}

export function buildInfoRoutes({ database, now }: ApiParts): Hono<SignedInEnv> {
  const { updatedAt, fetchedAt, quietAt } = infoLists;
  const timesQuery = database
    .select({ updatedAt, fetchedAt, quietAt })
    .from(infoLists)
    .where(eq(infoLists.kind, sql.placeholder('kind')))
    .prepare('find_info_times');
  const encodedReplies = new Map<InfoKind, { cacheKey: string; reply: Promise<EncodedReply> }>();

  function buildSummary(kind: InfoKind, times: ListTimes | undefined): InfoReply {
    return {
      kind,
      updatedAt: times?.updatedAt ?? null,
      fetchedAt: times?.fetchedAt ?? null,
      isQuiet: times?.quietAt ? toMillis(times.quietAt) <= now() : false,
    };
  }

  async function encodeReply(kind: InfoKind): Promise<EncodedReply> {
    const [list] = await database.select().from(infoLists).where(eq(infoLists.kind, kind));
    const reply: InfoReply = {
      ...buildSummary(kind, list),
      items: [],
      credits: [],
      ...list?.content,
    };
    const plain = Buffer.from(JSON.stringify(reply));
    return { plain, gzipped: await compress(plain) };
  }

  /** Each request reads `summary` from the database, so no process serves an outdated list. */
  function getEncodedReply(summary: InfoReply): Promise<EncodedReply> {
    const cacheKey = JSON.stringify(summary);
    const cached = encodedReplies.get(summary.kind);
    if (cached?.cacheKey === cacheKey) return cached.reply;
    const reply = encodeReply(summary.kind);
    encodedReplies.set(summary.kind, { cacheKey, reply });
    reply.catch(() => encodedReplies.delete(summary.kind));
    return reply;
  }

  return new Hono<SignedInEnv>().get('/info', async (context) => {
    const { kind, since } = readQuery(context, infoQuerySchema);
    const [times] = await timesQuery.execute({ kind });
    const summary = buildSummary(kind, times);
    if (since === summary.updatedAt) return context.json(summary);

    const { plain, gzipped } = await getEncodedReply(summary);
    const headers = { 'Content-Type': 'application/json', Vary: 'Accept-Encoding' };
    const encoding = accepts(context, {
      header: 'Accept-Encoding',
      supports: ['gzip'],
      default: 'identity',
    });
    return encoding === 'gzip'
      ? context.body(gzipped, 200, { ...headers, 'Content-Encoding': 'gzip' })
      : context.body(plain, 200, headers);
  });
}
