import { Command } from 'commander';

import { registerAccountCommands } from '../account/commands';
import { registerAlertCommands } from '../alerts/commands';
import { registerDatabaseCommands } from '../database/commands';
import { registerFareCommands } from '../fares/commands';
import { registerFeedCommands } from '../feeds/commands';
import { registerInfoCommands } from '../info/commands';
import { registerMailCommands } from '../mail/commands';
import { describeFailure } from './describeFailure';

const program = new Command('admin')
  .description("Flagfall's back office")
  .showHelpAfterError('Add --help to see the usage.');
registerFareCommands(program);
registerInfoCommands(program);
registerFeedCommands(program);
registerAlertCommands(program);
registerAccountCommands(program);
registerMailCommands(program);
registerDatabaseCommands(program);

program.parseAsync().catch((error: unknown) => {
  console.error(describeFailure(error));
  process.exitCode = 1;
});
