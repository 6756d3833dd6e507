import path from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { startListener, type Listener } from '@server/http/listen';

const PREVIEW_DIRECTORY = path.join(__dirname, '../../dist/preview');

/** Serves the output of `npm run build:preview` on a free loopback port. */
export function startPreviewServer(): Promise<Listener> {
  const app = new Hono()
    .use(serveStatic({ root: PREVIEW_DIRECTORY }))
    .use(serveStatic({ root: PREVIEW_DIRECTORY, path: 'index.html' }));
  return startListener(app, '127.0.0.1', 0);
}
