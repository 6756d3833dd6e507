import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runAdmin } from '../../../../test/support/admin';
import { createChoiceOption } from '../arguments';

test('a choice is accepted in any letter case', () => {
  const option = createChoiceOption('--type <type>', '', ['urbanTaxi', 'ntTaxi']);
  assert.equal(option.parseArg('NTTAXI'), 'ntTaxi');
});

const SEND_ALERT = ['alerts', 'send', '--topic', 'traffic'];

for (const [args, expectedMessage] of [
  [['alerts', 'send', '--topic', 'weather'], /one of traffic, airport/],
  [[...SEND_ALERT, '--title-en', 'x'.repeat(121)], /up to 120 characters/],
  [[...SEND_ALERT, '--body-en', 'x'.repeat(501)], /up to 500 characters/],
  [[...SEND_ALERT, '--minutes', '1441'], /from 1 to 1440/],
  [['banners', 'publish', '--zh', '洗車', '--en', 'x'.repeat(61)], /1 to 60 characters/],
  [['import', 'td-stands', 'absent.json'], /^absent\.json: cannot be read: no such file/],
  [['import', 'td-stands', 'package.json'], /Nothing was imported\. td-stands reads taxi stands/],
]) {
  test(`${args[0]} ${args[1]} fails with ${expectedMessage}`, async () => {
    const { exitCode, stdout, stderr } = await runAdmin(args);
    assert.deepEqual([exitCode, stdout], [1, '']);
    assert.match(stderr, expectedMessage);
  });
}
