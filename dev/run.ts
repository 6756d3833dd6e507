import type { ChildProcess } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { runProcess } from '@server/process';

import { API_PORT, APP_PORT, SAMPLE_DRIVER_EMAIL, STAND_INS_PORT } from './defaults';
import { spawnExpo } from './expoCli';
import { seedSampleDriver } from './sample/seedSampleDriver';
import { startDevServer } from './server';
import { startDevFeeds } from './services/feeds';
import { getDatabaseUrl } from './services/localDatabase';

const APP_URL = `http://localhost:${APP_PORT}`;

const { values: flags } = parseArgs({
  options: { 'server-only': { type: 'boolean' }, lan: { type: 'boolean' } },
});

async function startBundler(): Promise<ChildProcess> {
  const hostFlag = flags.lan ? '--lan' : '--localhost';
  const bundler = spawnExpo(
    ['start', 'dev', '--web', '--dev-client', hostFlag, '--port', String(APP_PORT)],
    'ignore',
  );
  process.once('exit', () => bundler.kill());
  while (!(await fetch(`${APP_URL}/status`).catch(() => null))?.ok) {
    if (bundler.exitCode !== null)
      throw new Error(`expo start exited with code ${bundler.exitCode}`);
    await sleep(250);
  }
  return bundler;
}

void runProcess(async (logger) => {
  logger.level = 'warn';
  const databaseUrl = process.env.DATABASE_URL || getDatabaseUrl('flagfall_dev');
  const server = await startDevServer({
    databaseUrl,
    host: flags.lan ? '0.0.0.0' : '127.0.0.1',
    apiPort: API_PORT,
    standInsPort: STAND_INS_PORT,
    logger,
    now: Date.now,
    onMail: (mail) => console.log(`Mail to ${mail.to}: ${mail.subject}`),
  });
  await seedSampleDriver(server.parts);
  const feeds = await startDevFeeds(server.parts, databaseUrl);
  const bundler = flags['server-only'] ? undefined : await startBundler();

  console.log(bundler ? `\nOpen ${APP_URL}` : `\nThe API is at http://localhost:${API_PORT}`);
  console.log(
    `Sign in as ${SAMPLE_DRIVER_EMAIL} for sample records. Any other address starts empty.`,
  );
  console.log('Sign-in codes show here. Ctrl-C stops everything.\n');

  return async () => {
    bundler?.kill();
    await feeds.close();
    await server.close();
  };
});
