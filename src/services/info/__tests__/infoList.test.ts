import { MINUTE_MS } from '@/core/time';

import { buildInfoItem, createInfoHttp } from '../../../../test/support/infoItems';
import { createTestPorts } from '../../../../test/support/ports';
import { createBackend } from '../../backend/backend';
import { createInfoList } from '../infoList';

const NEXT_VERSION = '2027-01-08T00:00:00.000Z';
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function createFixture(items = [buildInfoItem('traffic')]) {
  const http = createInfoHttp({ traffic: items });
  const ports = createTestPorts({ http });
  const storage = ports.openStorage('phone');
  /** Each call stands for a new launch on the same storage. */
  const openList = () =>
    createInfoList({ ports, phoneStorage: storage, backend: createBackend(http) }, 'traffic');
  async function readCachedItems() {
    const list = openList();
    await list.loadItems();
    return list.getState().items;
  }
  async function advanceClock(durationMs) {
    await flushPromises();
    ports.clock.advance(durationMs);
    await flushPromises();
  }
  return { http, ports, storage, items, openList, readCachedItems, advanceClock };
}

const buildLargeList = () =>
  Array.from({ length: 200 }, () =>
    buildInfoItem('traffic', { body: { zh: '封𠝹'.repeat(3000) } }),
  );

test('a list of several megabytes is stored whole, in values under 1 MB', async () => {
  const { storage, items, openList, readCachedItems } = createFixture(buildLargeList());
  await openList().poller.poll();
  expect(await readCachedItems()).toEqual(items);
  const byteCounts = [...storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
});

test('a shorter version leaves no chunk of the longer one', async () => {
  const { http, storage, openList } = createFixture(buildLargeList());
  await openList().poller.poll();
  Object.assign(http, { updatedAt: NEXT_VERSION, itemsByKind: {} });
  await openList().poller.poll();
  expect((await storage.getAllKeys()).sort()).toEqual(['info:traffic', 'info:traffic:0']);
});

test('an unchanged fetch at launch does not parse the cached items', async () => {
  const { http, items, openList } = createFixture();
  await openList().poller.poll();
  const list = openList();
  await list.poller.poll();
  expect(http.queries.at(-1).since).toBe(http.updatedAt);
  expect(list.getState().items).toBeNull();
  await list.loadItems();
  expect(list.getState().items).toEqual(items);
});

test('a failed fetch keeps the copy', async () => {
  const { http, items, openList } = createFixture();
  const list = openList();
  await list.poller.poll();
  http.isReachable = false;
  await list.poller.poll();
  expect(list.getState()).toMatchObject({ items, hasFetchFailed: true });
});

test('an unreadable copy is fetched again in full', async () => {
  const { storage, items, openList, readCachedItems } = createFixture();
  await openList().poller.poll();
  storage.values.set('info:traffic:0', '[{"kind":');
  const list = openList();
  await Promise.all([list.poller.poll(), list.loadItems()]);
  await flushPromises();
  expect(list.getState().items).toEqual(items);
  expect(await readCachedItems()).toEqual(items);
});

test('a version that a full disk refused is shown, and stored by the next fetch', async () => {
  const { http, storage, openList, readCachedItems } = createFixture();
  const list = openList();
  await list.poller.poll();
  const nextItems = [buildInfoItem('traffic')];
  Object.assign(http, { updatedAt: NEXT_VERSION, itemsByKind: { traffic: nextItems } });
  storage.failWrites = true;
  await list.poller.poll();
  expect(list.getState().items).toEqual(nextItems);
  storage.failWrites = false;
  await list.poller.poll();
  expect(await readCachedItems()).toEqual(nextItems);
});

test('a live list is fetched every 5 minutes, only while it is watched', async () => {
  const { http, openList, advanceClock } = createFixture();
  const stopWatching = openList().poller.watch();
  await advanceClock(5 * MINUTE_MS - 1);
  expect(http.queries).toHaveLength(1);
  await advanceClock(1);
  expect(http.queries).toHaveLength(2);
  stopWatching();
  await advanceClock(60 * MINUTE_MS);
  expect(http.queries).toHaveLength(2);
});

test('polling pauses in the background and catches up on resume', async () => {
  const { http, ports, openList, advanceClock } = createFixture();
  openList().poller.watch();
  ports.lifecycle.setActive(false);
  await advanceClock(60 * MINUTE_MS);
  expect(http.queries).toHaveLength(1);
  ports.lifecycle.setActive(true);
  await flushPromises();
  expect(http.queries).toHaveLength(2);
});

test('a failed fetch is retried as soon as the network returns', async () => {
  const { http, ports, items, openList } = createFixture();
  http.isReachable = false;
  ports.network.setOnline(false);
  const list = openList();
  list.poller.watch();
  await flushPromises();
  http.isReachable = true;
  ports.network.setOnline(true);
  await flushPromises();
  expect(list.getState()).toMatchObject({ items, hasFetchFailed: false });
});
