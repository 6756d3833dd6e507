import { and, eq, type SQL } from 'drizzle-orm';

import type { Profile } from '@/core/contract/profile';
import { mergeVersions } from '@/core/sync/merge';

import type { Queryable } from '../database/connection';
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
): Promise<Profile> {
  const stored = await readProfile(transaction, owner.userId);
  const merged = mergeVersions(stored ?? incoming, incoming);
  const row = { ...merged, ...owner };
  await transaction
    .insert(profiles)
    .values(row)
    .onConflictDoUpdate({ target: profiles.userId, set: row });
  return merged;
}
