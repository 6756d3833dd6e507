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

/** Gives `userId` a session with an Android token for each of `phoneCount` phones. */
export function insertPushTokens(server, userId, phoneCount, topics) {
  return server.runSql(
    `with created as (
       insert into sessions (token_hash, user_id, expires_at)
       select 'phone-' || number, $1, now() + interval '1 day' from generate_series(1, $2) number
       returning token_hash)
     insert into push_tokens (session_hash, user_id, token, platform, topics)
     select token_hash, $1, token_hash, 'android', $3 from created`,
    [userId, phoneCount, topics],
  );
}
