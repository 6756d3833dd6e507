import type { Command } from 'commander';
import { and, eq, isNull } from 'drizzle-orm';

import { toInstant } from '@/core/time';

import { createAppleClient } from '../apple/client';
import { readAppleSettings } from '../apple/settings';
import { sessions } from '../auth/tables';
import type { UserIdentity } from '../auth/users';
import type { Database } from '../database/connection';
import { createLogger } from '../logging';
import { bookings, shifts } from '../records/tables';
import { apiSettingsSchema, readSettings } from '../settings';
import { deleteAccount } from './deletion';
import { createUserArgument, runWithUser } from './userArgument';

async function signOutUser(database: Database, user: UserIdentity): Promise<void> {
  const { rowCount } = await database
    .update(sessions)
    .set({ revokedAt: toInstant(Date.now()) })
    .where(and(eq(sessions.userId, user.id), isNull(sessions.revokedAt)));
  console.log(`Sessions of ${user.email} ended: ${rowCount}`);
}

async function refuseUnconfirmedDeletion(database: Database, user: UserIdentity): Promise<never> {
  const [shiftCount, bookingCount] = await Promise.all(
    [shifts, bookings].map((table) =>
      database.$count(table, and(eq(table.userId, user.id), isNull(table.deletedAt))),
    ),
  );
  throw new Error(
    `Add --yes to erase ${user.email} from the server and its phones (shifts: ${shiftCount}, bookings: ${bookingCount}).`,
  );
}

async function deleteUser(database: Database, user: UserIdentity): Promise<void> {
  const settings = readSettings(apiSettingsSchema.pick({ AUTH_SECRET: true }), process.env);
  const appleSettings = readAppleSettings(process.env);
  const parts = {
    database,
    authSecret: settings.AUTH_SECRET,
    apple: appleSettings && createAppleClient(appleSettings, Date.now),
    logger: createLogger(process.stderr),
  };
  await deleteAccount(parts, user.id);
  console.log(`Deleted ${user.email}.`);
}

export function registerUserCommands(program: Command): void {
  const command = program.command('accounts').description("sign out or delete a driver's account");
  command
    .command('sign-out')
    .description('end every session of a driver, such as after a phone is lost')
    .addArgument(createUserArgument())
    .action((emailOrId: string) => runWithUser(emailOrId, signOutUser));
  command
    .command('delete')
    .description("erase an account, as the app's Delete account does")
    .addArgument(createUserArgument())
    .option('--yes', 'confirm; without it, the command only counts the records')
    .action((emailOrId: string, { yes }: { yes?: boolean }) =>
      runWithUser(emailOrId, yes ? deleteUser : refuseUnconfirmedDeletion),
    );
}
