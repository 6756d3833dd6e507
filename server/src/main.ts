import { buildApi } from './api';
import { createAppleClient } from './apple/client';
import { readAppleSettings } from './apple/settings';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { startListener } from './http/listen';
import { createSmtpMailer } from './mail/mailer';
import { runProcess } from './process';
import { apiSettingsSchema, readSettings } from './settings';

void runProcess(async (logger) => {
  const settings = readSettings(apiSettingsSchema, process.env);
  const appleSettings = readAppleSettings(process.env);
  const database = connectDatabase(settings.DATABASE_URL, logger);
  await migrateDatabase(database);
  const api = buildApi({
    database,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    apple: appleSettings && createAppleClient(appleSettings, Date.now),
    logger,
    now: Date.now,
    authSecret: settings.AUTH_SECRET,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  });
  const listener = await startListener(api, settings.HOST, settings.PORT);
  logger.info({ url: listener.url }, 'listening');

  return async () => {
    await listener.close();
    await database.$client.end();
  };
});
