import { createStore } from 'zustand/vanilla';

import { infoReplySchema, type InfoItem, type InfoKind } from '@/core/contract/info';
import { getRefreshIntervalMs } from '@/core/info/freshness';
import type { ReadableState } from '@/db/storedValue';
import { createTaskQueue } from '@/db/taskQueue';

import type { DriverContext } from '../context';
import { createListCache, type ListHeader } from './listCache';
import { createPoller, type Poller } from '../poller';

interface InfoListState {
  /** Null until a copy has been read or fetched. */
  header: ListHeader | null;
  /** Null until `loadItems` or a fetch has brought them. */
  items: readonly InfoItem[] | null;
  isCacheRead: boolean;
  hasFetchFailed: boolean;
}

/** The phone's copy of one kind's items. */
export interface InfoList extends ReadableState<InfoListState> {
  poller: Poller;
  /** Reads the cached items into the state, once. */
  loadItems(): Promise<void>;
}

export function createInfoList(
  { ports, phoneStorage, backend }: DriverContext,
  kind: InfoKind,
): InfoList {
  const cache = createListCache(phoneStorage, kind);
  const enqueue = createTaskQueue();
  const { setState, ...readable } = createStore<InfoListState>(() => ({
    header: null,
    items: null,
    isCacheRead: false,
    hasFetchFailed: false,
  }));
  const { getState } = readable;
  const poller = createPoller(ports, getRefreshIntervalMs(kind), fetchList);
  let headerLoad: Promise<void> | undefined;
  let itemsLoad: Promise<void> | undefined;

  function loadHeader(): Promise<void> {
    return (headerLoad ??= cache.readHeader().then((header) => setState({ header })));
  }

  async function readCachedItems(): Promise<void> {
    await loadHeader();
    const items = getState().items ?? (await cache.readItems());
    const isCorrupt = items === null && getState().header !== null;
    setState({ items, isCacheRead: true });
    if (!isCorrupt) return;
    // Without a header the request has no `since`, so the reply has the whole list.
    setState({ header: null });
    void poller.pollAgain();
  }

  async function fetchList(): Promise<boolean> {
    await loadHeader();
    const reply = await backend.send({
      method: 'GET',
      path: '/info',
      query: { kind, since: getState().header?.updatedAt ?? undefined },
      replySchema: infoReplySchema,
    });
    if (reply.kind !== 'ok') {
      setState({ hasFetchFailed: true });
      return false;
    }
    return enqueue(async () => {
      const current = getState();
      const { updatedAt, fetchedAt, isQuiet, credits = current.header?.credits } = reply.value;
      const fetchedItems = updatedAt === null ? [] : reply.value.items;
      if (!fetchedItems && updatedAt !== current.header?.updatedAt) return false;

      const header = { updatedAt, fetchedAt, isQuiet, credits, checkedAt: ports.clock.now() };
      const items = fetchedItems ?? current.items;
      // A full disk must not hide public data. The next fetch repeats the write.
      await cache.write(header, items).catch(() => undefined);
      setState({ header, items, hasFetchFailed: false });
      return true;
    });
  }

  return { ...readable, poller, loadItems: () => (itemsLoad ??= enqueue(readCachedItems)) };
}
