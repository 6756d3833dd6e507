import { randomUUID } from 'node:crypto';

import { createLogger } from '@server/logging';

import { startDevServer } from '../../dev/server';
import { dropDatabase, getDatabaseUrl } from '../../dev/services/localDatabase';
import { createApiClient } from './apiClient';

export { generateEmail } from './apiClient';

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

  return {
    ...server,
    databaseUrl,
    logLines,
    clock,
    ...createApiClient(server.apiUrl, server.mailbox),
    runSql: async (text, values) => (await server.parts.database.$client.query(text, values)).rows,
    async close() {
      await server.close();
      await dropDatabase(databaseUrl);
    },
  };
}
