import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readBuildSettings } from '../../config/buildSettings';

for (const apiUrl of [undefined, '', 'api.example.com', 'http://api.example.com']) {
  test(`a release build refuses FLAGFALL_API_URL=${apiUrl}`, () => {
    assert.throws(
      () => readBuildSettings({ NODE_ENV: 'production', FLAGFALL_API_URL: apiUrl }),
      /HTTPS address.*FLAGFALL_API_URL/s,
    );
  });
}

test('a release build needs only an HTTPS address', () => {
  const settings = { FLAGFALL_API_URL: 'https://api.example.com' };
  assert.deepEqual(readBuildSettings({ NODE_ENV: 'production', ...settings }), {
    ...settings,
    FLAGFALL_BUILD_NUMBER: 1,
  });
});

test('a debug build needs no setting, and an empty one counts as unset', () => {
  assert.deepEqual(readBuildSettings({ NODE_ENV: 'development', FLAGFALL_GOOGLE_MAPS_KEY: '' }), {
    FLAGFALL_BUILD_NUMBER: 1,
  });
});
