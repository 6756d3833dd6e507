import type { Command } from 'commander';

import type { Instant } from '@/core/time';

import { createUntilOption } from '../admin/arguments';
import { describeExpiry } from '../admin/output';
import { runWithDatabase } from '../admin/runWithDatabase';
import { grantSubscription, listSubscribers, revokeSubscription } from './subscriptions';
import { createUserArgument, runWithUser } from './userArgument';

export function registerSubscriptionCommands(program: Command): void {
  const command = program
    .command('subscriptions')
    .description('grant, list and revoke subscriptions');
  command
    .command('grant')
    .description("remove a driver's ads, replacing any earlier grant")
    .addArgument(createUserArgument())
    .addOption(createUntilOption())
    .action((emailOrId: string, { until = null }: { until?: Instant | null }) =>
      runWithUser(emailOrId, async (database, { id, email }) => {
        await grantSubscription(database, id, until);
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
    .addArgument(createUserArgument())
    .action((emailOrId: string) =>
      runWithUser(emailOrId, async (database, { id, email }) => {
        const isRevoked = await revokeSubscription(database, id, Date.now());
        if (!isRevoked) throw new Error(`${email} has no active grant.`);
        console.log(`Revoked the subscription of ${email}.`);
      }),
    );
}
