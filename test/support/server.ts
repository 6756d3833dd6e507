import { randomUUID } from 'node:crypto';

import { createLogger } from '@server/logging';

import { startDevServer } from '../../dev/server';
import { dropDatabase, getDatabaseUrl } from '../../dev/services/localDatabase';

export const generateEmail = () => `${randomUUID()}@example.com`;

/** The real API on a database of its own, with real SMTP, on free loopback ports. */
export async function startTestServer(options = {}) {
  const databaseUrl = getDatabaseUrl(`flagfall_test_${randomUUID().replaceAll('-', '')}`);
  const logLines = [];
  const clock = { offsetMs: 0 };
  const server = await startDevServer({
    databaseUrl,
    host: '127.0.0.1',
    apiPort: 0,
    standInsPort: 0,
    logger: createLogger({ write: (line) => logLines.push(line) }),
    now: () => Date.now() + clock.offsetMs,
    ...options,
  });

  async function sendRequest(method, path, { token, body, headers } = {}) {
    const response = await fetch(server.apiUrl + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return { status: response.status, body: await response.json() };
  }

  const readCode = (email) => server.mailbox.list(email)[0]?.text.match(/\d{6}/)[0];

  /** Signs in by mailed code, and returns the grant with request functions that carry its token. */
  async function signIn(email = generateEmail()) {
    await sendRequest('POST', '/auth/otp/request', { body: { email } });
    const { body: grant } = await sendRequest('POST', '/auth/otp/verify', {
      body: { email, code: readCode(email) },
    });
    const bindMethod = (method) => (path, body) =>
      sendRequest(method, path, { token: grant.token, body });
    return {
      ...grant,
      grant,
      get: bindMethod('GET'),
      put: bindMethod('PUT'),
      post: bindMethod('POST'),
      delete: bindMethod('DELETE'),
    };
  }

  return {
    ...server,
    databaseUrl,
    logLines,
    clock,
    sendRequest,
    readCode,
    signIn,
    runSql: async (text, values) => (await server.parts.database.$client.query(text, values)).rows,
    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
    },
  };
}
