import { toInstant } from '@/core/time';

import type { Queryable } from '../database/connection';
import { users } from './tables';

export interface UserIdentity {
  id: string;
  email: string;
}

/** `email` must be verified and normalised. */
export async function findOrCreateUser(
  database: Queryable,
  email: string,
  now: number,
): Promise<UserIdentity> {
  const [user] = await database
    .insert(users)
    .values({ email, createdAt: toInstant(now) })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id, email: users.email });
  if (!user) throw new Error('Upsert into users returned no row');
  return user;
}
