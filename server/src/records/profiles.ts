import { and, eq, type SQL } from 'drizzle-orm';

import type { Profile } from '@/core/contract/profile';

import type { Queryable } from '../database/connection';
import { mergeUpload } from './mergeUpload';
import { profiles } from './tables';
import { omitSyncColumns, type UserWrite } from './userWrite';

export async function readProfile(
  database: Queryable,
  userId: string,
  condition?: SQL,
): Promise<Profile | null> {
  const [row] = await database
    .select()
    .from(profiles)
    .where(and(eq(profiles.userId, userId), condition));
  return row ? omitSyncColumns(row) : null;
}

export async function saveProfile(
  { transaction, ...owner }: UserWrite,
  incoming: Profile,
  now: number,
): Promise<Profile> {
  const stored = await readProfile(transaction, owner.userId);
  const merged = mergeUpload('profile', stored ?? undefined, incoming, now);
  const row = { ...merged, ...owner };
  await transaction
    .insert(profiles)
    .values(row)
    .onConflictDoUpdate({ target: profiles.userId, set: row });
  return merged;
}
