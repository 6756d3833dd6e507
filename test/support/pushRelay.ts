import { createGorushRelay } from '@server/alerts/relay';
import { startListener } from '@server/http/listen';

/** A loopback server in Gorush's place. It fails the next `failureCount` requests. */
export async function startTestRelay() {
  const state = { notifications: [], failureCount: 0, authorization: undefined };
  async function handleRequest(request) {
    if (state.failureCount > 0) {
      state.failureCount -= 1;
      return Response.json({ code: 503 }, { status: 503 });
    }
    state.authorization = request.headers.get('authorization');
    const { notifications } = await request.json();
    state.notifications.push(...notifications);
    return Response.json({ success: 'ok' });
  }
  const listener = await startListener({ fetch: handleRequest }, '127.0.0.1', 0);
  const url = `${listener.url.replace('//', '//user:secret@')}/api/push`;
  return Object.assign(state, {
    relay: createGorushRelay(url, 'test.flagfall'),
    listTokens: () => state.notifications.flatMap((notification) => notification.tokens).sort(),
    close: listener.close,
  });
}
