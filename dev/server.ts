import { randomBytes } from 'node:crypto';

import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { Logger } from 'pino';

import { buildApi } from '@server/api';
import { connectDatabase } from '@server/database/connection';
import { migrateDatabase } from '@server/database/migrate';
import { startListener } from '@server/http/listen';
import { createSmtpMailer, type Mail } from '@server/mail/mailer';
import type { ApiParts } from '@server/parts';

import { mountAccountStandIns } from './services/account';
import { buildSampleAlertRoutes } from './services/feeds/sampleAlerts';
import { ensureDatabase } from './services/localDatabase';
import { startMailbox, type Mailbox } from './services/mailbox';

export interface DevServerOptions {
  databaseUrl: string;
  host: string;
  /** 0 takes any free port. */
  apiPort: number;
  standInsPort: number;
  logger: Logger;
  now(): number;
  onMail?(mail: Mail): void;
}

export interface DevServer {
  apiUrl: string;
  standInsUrl: string;
  parts: ApiParts;
  mailbox: Mailbox;
  close(): Promise<void>;
}

/** Lets the browser preview, on another port of this host, call `app`. Phones need no CORS. */
function allowPreviewOrigin(app: Hono): Hono {
  const allowLoopback = cors({
    origin: (origin) => (/^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/.test(origin) ? origin : null),
    maxAge: 600,
  });
  return new Hono()
    .use(allowLoopback)
    .all('*', (context) => app.fetch(context.req.raw, context.env));
}

/** The production API on a local database, with stand-ins for the services around it. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, host, logger, now } = options;
  await ensureDatabase(databaseUrl);
  const database = connectDatabase(databaseUrl, logger);
  await migrateDatabase(database);

  const mailbox = await startMailbox(options.onMail);
  const standIns = new Hono();
  const standInsListener = await startListener(
    allowPreviewOrigin(standIns),
    host,
    options.standInsPort,
  );
  standIns.get('/mail', (context) => context.json(mailbox.list(context.req.query('to'))));

  const parts: ApiParts = {
    database,
    mailer: createSmtpMailer(mailbox.smtpUrl, 'Flagfall <no-reply@flagfall.test>'),
    logger,
    now,
    authSecret: randomBytes(32).toString('hex'),
    trustedProxyCount: 0,
    ...(await mountAccountStandIns(standIns, standInsListener.url, now)),
  };
  standIns.route('/', buildSampleAlertRoutes(parts));
  const apiListener = await startListener(
    allowPreviewOrigin(buildApi(parts)),
    host,
    options.apiPort,
  );

  return {
    apiUrl: apiListener.url,
    standInsUrl: standInsListener.url,
    parts,
    mailbox,
    async close() {
      await Promise.all([apiListener.close(), standInsListener.close(), mailbox.close()]);
      await database.$client.end();
    },
  };
}
