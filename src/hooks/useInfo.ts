import { useFocusEffect } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { InfoCredit, InfoItem, InfoItemOf, InfoKind } from '@/core/contract/info';
import { getStaleReason, type StaleReason } from '@/core/info/freshness';
import type { Instant } from '@/core/time';

import { useIsOnline } from './useIsOnline';
import { useNow } from './useNow';
import { useDriver } from './useServices';

const EMPTY_LIST: readonly never[] = [];

export interface Info<Kind extends InfoKind, Item = InfoItem> {
  kind: Kind;
  /** `failed` has no copy to show, and `unpublished` is a kind that the operator never imported. */
  status: 'loading' | 'failed' | 'unpublished' | 'ready';
  items: readonly Item[];
  credits: readonly InfoCredit[];
  /** When the source was last read. */
  fetchedAt: Instant | null;
  /** Null for a fresh copy, and where there is none. */
  staleReason: StaleReason | null;
  /** The time at which staleness was judged. It advances every few seconds. */
  now: number;
  refresh(): Promise<void>;
}

/** The cached items of `kind`, with no polling. */
export function useCachedItems<Kind extends InfoKind>(kind: Kind): readonly InfoItemOf<Kind>[] {
  const list = useDriver().info.lists[kind];
  useEffect(() => void list.loadItems(), [list]);
  return useStore(list, (state) => state.items ?? EMPTY_LIST) as readonly InfoItemOf<Kind>[];
}

/** The items of `kind` and their age, refreshed on schedule while the calling screen is visible. */
export function useInfo<Kind extends InfoKind>(kind: Kind): Info<Kind, InfoItemOf<Kind>> {
  const list = useDriver().info.lists[kind];
  const items = useCachedItems(kind);
  const { header, isCacheRead, hasFetchFailed } = useStore(list);
  const isOnline = useIsOnline();
  const now = useNow();
  useFocusEffect(list.poller.watch);

  const info = {
    kind,
    items,
    credits: EMPTY_LIST,
    fetchedAt: null,
    staleReason: null,
    now,
    refresh: list.poller.poll,
  };
  if (!header || items === EMPTY_LIST) {
    return { ...info, status: isCacheRead && hasFetchFailed ? 'failed' : 'loading' };
  }
  if (header.updatedAt === null) {
    return { ...info, status: hasFetchFailed ? 'failed' : 'unpublished' };
  }
  const { credits = EMPTY_LIST, fetchedAt, isQuiet, checkedAt } = header;
  const facts = { isOnline, hasFetchFailed, isQuiet, ageMs: now - checkedAt };
  return { ...info, status: 'ready', credits, fetchedAt, staleReason: getStaleReason(kind, facts) };
}
