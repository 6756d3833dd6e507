import type { Logger } from 'pino';

import { createLogger } from './logging';
import { SettingsError } from './settings';

type Shutdown = () => Promise<void>;

/** Starts a long-running process, and calls the function that `start` returns on a stop signal. */
export async function runProcess(start: (logger: Logger) => Promise<Shutdown>): Promise<void> {
  const logger = createLogger();
  try {
    const shutDown = await start(logger);
    await new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
    await shutDown();
    logger.info('stopped');
  } catch (error) {
    if (error instanceof SettingsError) console.error(error.message);
    else logger.fatal({ error }, 'process failed');
    process.exit(1);
  }
}
