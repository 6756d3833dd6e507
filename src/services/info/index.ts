import { INFO_KINDS, type InfoKind } from '@/core/contract/info';
import { DAY_MS, SECOND_MS } from '@/core/time';
import type { StoredValue } from '@/db/storedValue';

import type { DriverContext } from '../context';
import { openAlerts, type Alerts } from './alerts';
import { createInfoList, type InfoList } from './infoList';
import { openInfoSettings, type InfoSettings } from './infoSettings';
import { createPositionTracker, type PositionTracker } from './position';

/** Lets the first screen draw and the records sync before any public data is parsed. */
const LAUNCH_FETCH_DELAY_MS = 3 * SECOND_MS;

export interface InfoServices {
  lists: Record<InfoKind, InfoList>;
  settings: StoredValue<InfoSettings>;
  alerts: Alerts;
  positionTracker: PositionTracker;
  /** Fetches every list and the alerts. Never rejects. */
  refreshAll(): Promise<unknown>;
  close(): Promise<void>;
}

export async function openInfoServices(context: DriverContext): Promise<InfoServices> {
  const { clock, lifecycle, network } = context.ports;
  const settings = await openInfoSettings(context.accountStorage);
  const alerts = await openAlerts(context, settings);
  const positionTracker = createPositionTracker(context.ports);
  const lists = Object.fromEntries(
    INFO_KINDS.map((kind) => [kind, createInfoList(context, kind)]),
  ) as InfoServices['lists'];

  /** Keeps a copy of every list for offline use, whether or not a screen shows it. */
  async function refreshDaily(): Promise<void> {
    if (!lifecycle.isActive()) return;
    for (const kind of INFO_KINDS) await lists[kind].poller.pollIfOlderThan(DAY_MS);
  }

  const cleanups = [
    clock.schedule(alerts.start, LAUNCH_FETCH_DELAY_MS),
    clock.schedule(() => void refreshDaily(), LAUNCH_FETCH_DELAY_MS),
    lifecycle.subscribe(() => void refreshDaily()),
    network.subscribe((isOnline) => isOnline && void refreshDaily()),
    // A new alert's subject must be in its list by the time that the driver taps it.
    alerts.recent.subscribe((current, previous) => {
      const added = current.filter(({ id }) => !previous.some((alert) => alert.id === id));
      for (const topic of new Set(added.map((alert) => alert.topic))) {
        void lists[topic === 'airport' ? 'flight' : 'traffic'].poller.pollAgain();
      }
    }),
    alerts.stop,
    positionTracker.poller.stop,
    ...INFO_KINDS.map((kind) => lists[kind].poller.stop),
  ];

  return {
    lists,
    settings,
    alerts,
    positionTracker,
    refreshAll: () =>
      Promise.all([alerts, ...Object.values(lists)].map(({ poller }) => poller.poll())),
    close: async () => cleanups.forEach((cleanUp) => cleanUp()),
  };
}
