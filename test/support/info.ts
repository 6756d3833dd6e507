import { HOUR_MS, toInstant } from '@/core/time';
import { raiseAlert } from '@server/alerts/alerts';
import { fetchFeed } from '@server/feeds/fetchFeed';
import { publishImport } from '@server/info/imports';
import { completeDrafts } from '@server/info/items';

import { startFeedServer } from '../../dev/services/feeds/feedServer';
import { loadReferenceData } from '../../dev/services/feeds/referenceData';

/**
 * Loads the reference files and fetches each stand-in feed once, as if the time were `time`.
 * The feeds named in `deadSources`, such as `td-traffic`, are left as they are.
 */
export async function fillInfo(server, { time = server.parts.now(), deadSources = [] } = {}) {
  const parts = { ...server.parts, now: () => time };
  await loadReferenceData(parts);
  const feedServer = await startFeedServer(parts.now);
  try {
    const feeds = feedServer.feeds.filter((feed) => !deadSources.includes(feed.format.name));
    await Promise.all(feeds.map((feed) => fetchFeed(parts, feed)));
  } finally {
    await feedServer.close();
  }
}

/** Replaces a source's items of `kind`. A draft needs only the fields that have no default. */
export function publishItems(server, kind, drafts, options = {}) {
  const {
    source = `test-${kind}`,
    time = server.parts.now(),
    quietAfterMs = null,
    credit = null,
  } = options;
  const completed = drafts.map((draft, index) => ({ kind, id: String(index), ...draft }));
  const items = completeDrafts(source, completed, time);
  return publishImport(server.parts.database, { source, kind, items, credit, quietAfterMs }, time);
}

/** Raises an alert as the operator does, and returns it. */
export function sendAlert(server, fields = {}) {
  const now = server.parts.now();
  const draft = {
    topic: 'traffic',
    title: { zh: '紅隧封閉', en: 'Tunnel closed' },
    body: { zh: '請改用東隧。', en: 'Use the Eastern crossing.' },
    expiresAt: toInstant(now + HOUR_MS),
    ...fields,
  };
  return raiseAlert(server.parts.database, draft, now);
}
