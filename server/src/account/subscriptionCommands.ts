import type { Command } from 'commander';
import { eq } from 'drizzle-orm';

import { emailSchema } from '@/core/contract/auth';
import type { Instant } from '@/core/time';

import { runWithDatabase } from '../admin/runWithDatabase';
import { users } from '../auth/tables';
import type { Queryable } from '../database/connection';
import { createArgumentParser, createUntilOption, describeExpiry } from './commandArguments';
import { grantSubscription, listSubscribers, revokeSubscription } from './subscriptions';

const parseEmail = createArgumentParser(emailSchema, 'an e-mail address');

async function requireUserId(database: Queryable, email: string): Promise<string> {
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) throw new Error(`No account has the address ${email}.`);
  return user.id;
}

export function registerSubscriptionCommands(program: Command): void {
  const command = program
    .command('subscriptions')
    .description('grant, list and revoke subscriptions');
  command
    .command('grant')
    .description("remove a driver's ads, replacing any earlier grant")
    .argument('<email>', "the address shown in the driver's Settings", parseEmail)
    .addOption(createUntilOption())
    .action((email: string, { until = null }: { until?: Instant | null }) =>
      runWithDatabase(async (database) => {
        await grantSubscription(database, await requireUserId(database, email), until);
        console.log(`Granted ${email} a subscription ${describeExpiry(until)}.`);
      }),
    );
  command
    .command('list')
    .description('list the active grants')
    .action(async () => {
      const rows = await runWithDatabase((database) => listSubscribers(database, Date.now()));
      const lines = rows.map(({ email, expiresAt }) => `${email} ${describeExpiry(expiresAt)}`);
      console.log(lines.join('\n') || 'No subscription is granted.');
    });
  command
    .command('revoke')
    .description('end a grant; a purchase from a store is not affected')
    .argument('<email>', "the driver's address", parseEmail)
    .action((email: string) =>
      runWithDatabase(async (database) => {
        const userId = await requireUserId(database, email);
        const isRevoked = await revokeSubscription(database, userId, Date.now());
        if (!isRevoked) throw new Error(`${email} has no active grant.`);
        console.log(`Revoked the subscription of ${email}.`);
      }),
    );
}
