import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';

import { readAppleSettings } from '../settings';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const ENVIRONMENT = {
  APPLE_SERVICES_ID: 'hk.flagfall.sign-in',
  APPLE_TEAM_ID: 'TEAM',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  APPLE_RETURN_URL: 'https://api.example.com/auth/apple/return',
};

test('no Apple setting turns the feature off', () => {
  assert.equal(readAppleSettings({ APPLE_TEAM_ID: '' }), null);
});

test('a key written on one line is read', () => {
  const APPLE_PRIVATE_KEY = ENVIRONMENT.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n');
  assert.ok(readAppleSettings({ ...ENVIRONMENT, APPLE_PRIVATE_KEY }).privateKey.equals(privateKey));
});

test('a partial set names each missing or invalid setting', () => {
  const environment = { ...ENVIRONMENT, APPLE_KEY_ID: '', APPLE_PRIVATE_KEY: 'AuthKey.p8' };
  assert.throws(() => readAppleSettings(environment), {
    message:
      'Setting APPLE_KEY_ID is missing\nSetting APPLE_PRIVATE_KEY is invalid: expected the contents of the .p8 key file',
  });
});
