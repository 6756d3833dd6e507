import { and, eq, gt, isNull, or, type SQL } from 'drizzle-orm';

import type { Banner } from '@/core/contract/account';
import { toInstant } from '@/core/time';

import type { Queryable } from '../database/connection';
import { banners } from './tables';

function isUnexpiredAt(now: number): SQL | undefined {
  return or(isNull(banners.expiresAt), gt(banners.expiresAt, toInstant(now)));
}

export function listBanners(database: Queryable, now: number): Promise<Banner[]> {
  const { id, textZh, textEn, url, expiresAt } = banners;
  return database
    .select({ id, text: { zh: textZh, en: textEn }, url, expiresAt })
    .from(banners)
    .where(isUnexpiredAt(now))
    .orderBy(banners.publishedAt, id);
}

export async function publishBanner(
  database: Queryable,
  { text, ...banner }: Banner,
  now: number,
): Promise<void> {
  await database
    .insert(banners)
    .values({ ...banner, textZh: text.zh, textEn: text.en, publishedAt: toInstant(now) });
}

/** Returns false if no unexpired banner has `id`. */
export async function retireBanner(database: Queryable, id: string, now: number): Promise<boolean> {
  const { rowCount } = await database
    .update(banners)
    .set({ expiresAt: toInstant(now) })
    .where(and(eq(banners.id, id), isUnexpiredAt(now)));
  return rowCount === 1;
}
