import assert from 'node:assert/strict';
import { test } from 'node:test';

import { apiSettingsSchema, readSettings } from '../settings';

test('each missing or invalid setting is named, without its value', () => {
  const environment = {
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'a@example.com',
    AUTH_SECRET: 'hunter2',
  };
  assert.throws(() => readSettings(apiSettingsSchema, environment), {
    message:
      'Setting DATABASE_URL is missing\nSetting AUTH_SECRET is invalid: expected at least 32 characters',
  });
});
