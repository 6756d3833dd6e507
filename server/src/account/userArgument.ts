import { Argument } from 'commander';
import { eq } from 'drizzle-orm';

import { emailSchema } from '@/core/contract/auth';
import { idSchema } from '@/core/contract/fields';

import { createArgumentParser } from '../admin/arguments';
import { runWithDatabase } from '../admin/runWithDatabase';
import { users } from '../auth/tables';
import type { UserIdentity } from '../auth/users';
import type { Database } from '../database/connection';

export function createUserArgument(): Argument {
  return new Argument('<user>', "the address in the driver's Settings, or the user id").argParser(
    createArgumentParser(emailSchema.or(idSchema), 'an e-mail address or a user id'),
  );
}

/** Runs a command's work on the user whose address or id is `emailOrId`. */
export function runWithUser(
  emailOrId: string,
  work: (database: Database, user: UserIdentity) => Promise<void>,
): Promise<void> {
  const isEmail = emailOrId.includes('@');
  return runWithDatabase(async (database) => {
    const [user] = await database
      .select({ id: users.id, email: users.email })
      .from(users)
      .where(eq(isEmail ? users.email : users.id, emailOrId));
    if (!user) throw new Error(`No account has the ${isEmail ? 'address' : 'id'} ${emailOrId}.`);
    await work(database, user);
  });
}
