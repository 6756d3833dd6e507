import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';

import { HOUR_MS } from '@/core/time';

import { generateHolidays } from '../../../../dev/services/feeds/holidays';
import { generateJourneyTimes } from '../../../../dev/services/feeds/readings';
import { startTestServer } from '../../../../test/support/server';
import { startListener } from '../../http/listen';
import { rollBackImport } from '../../info/imports';
import { downloadFile, expandDatePlaceholder } from '../download';
import { fetchFeed } from '../fetchFeed';
import { readFeedSettings } from '../settings';
import { findMissingHolidayYears, getSourceStatuses } from '../status';
import { findFormat } from './feedFiles';

let server, publisher, buildResponse;
before(async () => {
  server = await startTestServer();
  publisher = await startListener({ fetch: () => buildResponse() }, '127.0.0.1', 0);
});
after(() => Promise.all([server.close(), publisher.close()]));
beforeEach(() => server.runSql('delete from info_imports; delete from feed_errors'));

const buildQueues = (arrQueue) => JSON.stringify({ LWS: { arrQueue, depQueue: 0 } });
const getStatus = async (now = Date.now()) =>
  (await getSourceStatuses(server.parts.database, [], now))[0];

function fetchBody(body, { formatName = 'immd-queues', ...init } = {}) {
  buildResponse = () => new Response(body, init);
  return fetchFeed(server.parts, {
    format: findFormat(formatName),
    urls: [`${publisher.url}/feed?key=secret`],
  });
}

for (const [name, body, init, cause] of [
  ['an HTTP error', '', { status: 503 }, /\/feed: HTTP 503$/],
  ['a redirect', '', { status: 302, headers: { location: '/moved' } }, /a redirect to \/moved/],
  ['an empty body', '', {}, /empty/],
  ['a cut-off body', buildQueues(2).slice(0, -3), {}, /cut off/],
  ['an oversized body', ' '.repeat(11 * 2 ** 20), {}, /limit of 10 MB/],
]) {
  test(`${name} is recorded, and the last good data stays`, async () => {
    await fetchBody(buildQueues(0));
    await assert.rejects(fetchBody(body, init), cause);
    const { itemCount, lastError } = await getStatus();
    assert.equal(itemCount, 1);
    assert.match(lastError.message, cause);
  });
}

test('a body that stalls times out', async () => {
  buildResponse = () =>
    new Response(new ReadableStream({ start: (stream) => stream.enqueue(Buffer.from('{')) }));
  await assert.rejects(downloadFile(publisher.url, 100), /timed out/);
});

test('journey times that have stopped changing count as a failure', async () => {
  const frozen = generateJourneyTimes(Date.now() - HOUR_MS);
  await assert.rejects(fetchBody(frozen, { formatName: 'td-journey-times' }), /outdated/);
});

test('content that was rolled back is not fetched back in, but newer content is', async () => {
  await fetchBody(buildQueues(0));
  await fetchBody(buildQueues(2));
  await rollBackImport(server.parts.database, 'immd-queues', Date.now());
  await assert.rejects(fetchBody(buildQueues(2)), /rolled back/);
  assert.equal((await fetchBody(buildQueues(1))).changed.length, 1);
});

test('a live source goes quiet when it is not read', async () => {
  await fetchBody(buildQueues(0));
  assert.equal((await getStatus()).isQuiet, false);
  assert.equal((await getStatus(Date.now() + HOUR_MS)).isQuiet, true);
});

test("next year's holidays are reported missing from December", async () => {
  await fetchBody(generateHolidays(Date.parse('2030-06-01'), 'en'), { formatName: 'holidays' });
  const findMissingYears = (date) =>
    findMissingHolidayYears(server.parts.database, Date.parse(date));
  assert.deepEqual(await findMissingYears('2031-06-01'), []);
  assert.deepEqual(await findMissingYears('2031-12-15'), ['2032']);
});

test("the date placeholder stands for Hong Kong's today and tomorrow", () => {
  assert.deepEqual(expandDatePlaceholder('?date={date}', Date.parse('2027-02-28T16:30:00Z')), [
    '?date=2027-03-01',
    '?date=2027-03-02',
  ]);
});

test('no feed has a default address', () => {
  assert.deepEqual(readFeedSettings({}), []);
});

test('a feed address that is not HTTP is refused by the name of its setting', () => {
  assert.throws(
    () => readFeedSettings({ FEED_TD_STANDS: 'stands.json' }),
    /FEED_TD_STANDS is invalid/,
  );
});
