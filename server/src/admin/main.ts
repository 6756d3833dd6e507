import { Command } from 'commander';
import { DrizzleQueryError } from 'drizzle-orm';

import { registerAccountCommands } from '../account/commands';
import { registerAlertCommands } from '../alerts/commands';
import { registerDatabaseCommands } from '../database/commands';
import { registerFareCommands } from '../fares/commands';
import { registerInfoCommands } from '../info/commands';

const program = new Command('admin').description("Flagfall's back office").showHelpAfterError();
registerFareCommands(program);
registerInfoCommands(program);
registerAlertCommands(program);
registerAccountCommands(program);
registerDatabaseCommands(program);

function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  // Drizzle's own message is the whole statement with its parameters.
  if (error instanceof DrizzleQueryError) return describeFailure(error.cause);
  return error instanceof AggregateError ? describeFailure(error.errors[0]) : error.message;
}

program.parseAsync().catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exitCode = 1;
});
