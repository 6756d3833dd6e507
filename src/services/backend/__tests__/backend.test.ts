import { z } from 'zod';

import { getRetryDelayMs } from '../../sync/backoff';
import { createBackend } from '../backend';

test.each([
  [200, { ok: true }, 'ok'],
  [200, '<html>Wi-Fi login</html>', 'unreachable'],
  [401, '<html>Wi-Fi login</html>', 'unreachable'],
  [401, { error: 'portal_login' }, 'unreachable'],
  [410, '', 'unreachable'],
  [502, { error: 'bad_gateway' }, 'unreachable'],
  [401, { error: 'unauthorized' }, 'unauthorized'],
  [410, { error: 'account_deleted' }, 'accountDeleted'],
  [413, { error: 'body_too_large' }, 'refused'],
  [429, { error: 'rate_limited' }, 'unavailable'],
  [500, { error: 'internal_error' }, 'serverError'],
])('status %d with body %j is %s', async (status, data, kind) => {
  const backend = createBackend({ request: async () => ({ status, data }) });
  const reply = await backend.send({
    method: 'GET',
    path: '/',
    replySchema: z.object({ ok: z.boolean() }),
  });
  expect(reply.kind).toBe(kind);
});

test('the retry delay runs from 2 s to 5 min', () => {
  expect([getRetryDelayMs(1, 0), getRetryDelayMs(5000, 1)]).toEqual([2000, 300_000]);
});
