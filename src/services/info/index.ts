import { INFO_KINDS, type InfoKind } from '@/core/contract/info';
import { DAY_MS, SECOND_MS } from '@/core/time';

import type { DriverContext } from '../context';
import { createInfoList, type InfoList } from './infoList';

/** Lets the first screen draw and the records sync before any public data is parsed. */
const LAUNCH_FETCH_DELAY_MS = 3 * SECOND_MS;

export interface InfoServices {
  lists: Record<InfoKind, InfoList>;
  close(): Promise<void>;
}

export async function openInfoServices(context: DriverContext): Promise<InfoServices> {
  const { clock, lifecycle, network } = context.ports;
  const lists = Object.fromEntries(
    INFO_KINDS.map((kind) => [kind, createInfoList(context, kind)]),
  ) as InfoServices['lists'];

  /** Keeps a copy of every list for offline use, whether or not a screen shows it. */
  async function refreshDaily(): Promise<void> {
    if (!lifecycle.isActive()) return;
    for (const kind of INFO_KINDS) await lists[kind].poller.pollIfOlderThan(DAY_MS);
  }

  const cleanups = [
    clock.schedule(() => void refreshDaily(), LAUNCH_FETCH_DELAY_MS),
    lifecycle.subscribe(() => void refreshDaily()),
    network.subscribe((isOnline) => isOnline && void refreshDaily()),
    ...INFO_KINDS.map((kind) => lists[kind].poller.stop),
  ];

  return { lists, close: async () => cleanups.forEach((cleanUp) => cleanUp()) };
}
