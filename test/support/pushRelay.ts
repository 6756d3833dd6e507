import { Hono } from 'hono';

import { createGorushRelay } from '@server/alerts/relay';
import { startListener } from '@server/http/listen';

/** A loopback server in Gorush's place. It fails the next `failureCount` requests. */
export async function startTestRelay() {
  const state = { notifications: [], failureCount: 0, authorization: undefined };
  const app = new Hono().post('/api/push', async (context) => {
    if (state.failureCount > 0) {
      state.failureCount -= 1;
      return context.json({ code: 503 }, 503);
    }
    state.authorization = context.req.header('authorization');
    const { notifications } = await context.req.json();
    state.notifications.push(...notifications);
    return context.json({ success: 'ok' });
  });
  const listener = await startListener(app, '127.0.0.1', 0);
  const url = `${listener.url.replace('//', '//user:secret@')}/api/push`;
  return Object.assign(state, {
    relay: createGorushRelay(url, 'test.flagfall'),
    listTokens: () => state.notifications.flatMap((notification) => notification.tokens).sort(),
    close: listener.close,
  });
}
