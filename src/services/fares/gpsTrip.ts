import { createStore } from 'zustand/vanilla';

import type { TaxiType } from '@/core/contract/vehicle';
import { NO_EXTRAS } from '@/core/fares/estimate';
import { SECOND_MS, toInstant } from '@/core/time';
import type { LastUsableFix } from '@/core/trip/signal';
import { ZERO_TOTALS, type Gap } from '@/core/trip/tracker';
import { tripSchema, type Trip } from '@/core/trip/trip';
import { findTolledTunnel } from '@/core/tunnels/matchGap';
import type { Tunnel } from '@/core/tunnels/tunnel';
import { openStoredValue, type ReadableState } from '@/db/storedValue';
import { createTaskQueue } from '@/db/taskQueue';

import type { DriverContext } from '../context';
import type { Unsubscribe } from '../ports';
import type { LocationAccess } from './locationAccess';
import { startTracking } from './tracking';

/** The most driving that a killed app can lose. */
const CHECKPOINT_INTERVAL_MS = 3 * SECOND_MS;

interface GpsTripState {
  trip: Trip | null;
  /** False for a trip that is not stopped means that the app was closed during it. */
  isTracking: boolean;
  lastFix: LastUsableFix | null;
}

export interface GpsTrip extends ReadableState<GpsTripState> {
  /** Replaces any earlier trip. Does nothing where location is refused. */
  start(taxiType: TaxiType, tunnels: readonly Tunnel[]): Promise<void>;
  /** Continues an interrupted or stopped trip, without charging the time in between. */
  resume(tunnels: readonly Tunnel[]): Promise<void>;
  stop(): Promise<void>;
  edit(
    changes: Partial<Pick<Trip, 'taxiType' | 'extras' | 'offeredTunnelIds' | 'correctionText'>>,
  ): void;
  clear(): Promise<void>;
  /** Undoes `clear`, unless another trip has started. */
  restore(trip: Trip): Promise<void>;
  close(): Promise<void>;
}

export async function openGpsTrip(
  context: DriverContext,
  access: LocationAccess,
): Promise<GpsTrip> {
  const { clock, uuid } = context.ports;
  const checkpoint = await openStoredValue(
    context.accountStorage,
    'gpsTrip',
    tripSchema.nullable(),
    null,
  );
  const { setState, ...readable } = createStore<GpsTripState>(() => ({
    trip: checkpoint.getState(),
    isTracking: false,
    lastFix: null,
  }));
  const enqueue = createTaskQueue();
  let stopTracking: Unsubscribe | null = null;
  let checkpointAtMs = 0;

  /** A full disk must not stop the live estimate. It costs only the offer to resume after a kill. */
  function saveCheckpoint(): Promise<void> {
    checkpointAtMs = clock.now();
    return checkpoint.update(() => readable.getState().trip).catch(() => undefined);
  }

  function changeTrip(changes: Partial<Trip>): Promise<void> {
    setState(({ trip }) => ({ trip: trip && { ...trip, ...changes } }));
    return saveCheckpoint();
  }

  function offerToll(gap: Gap, tunnels: readonly Tunnel[]): void {
    const tunnel = findTolledTunnel(gap, tunnels);
    const offeredIds = readable.getState().trip?.offeredTunnelIds ?? [];
    if (tunnel && !offeredIds.includes(tunnel.id)) {
      void changeTrip({ offeredTunnelIds: [...offeredIds, tunnel.id] });
    }
  }

  async function trackTrip(trip: Trip, tunnels: readonly Tunnel[]): Promise<void> {
    if (stopTracking || !(await access.request())) return;
    stopTracking = await startTracking(context, trip.totals, {
      onProgress(totals, lastFix) {
        setState((state) => ({ trip: state.trip && { ...state.trip, totals }, lastFix }));
        if (Math.abs(clock.now() - checkpointAtMs) >= CHECKPOINT_INTERVAL_MS) void saveCheckpoint();
      },
      onGap: (gap) => offerToll(gap, tunnels),
      onPause: () => void changeTrip({ pauseCause: 'background' }),
    });
    setState({ trip, isTracking: true });
    await saveCheckpoint();
  }

  function endTracking(): void {
    stopTracking?.();
    stopTracking = null;
    setState({ isTracking: false, lastFix: null });
  }

  return {
    ...readable,
    start(taxiType, tunnels) {
      const trip: Trip = {
        id: uuid(),
        taxiType,
        startedAt: toInstant(clock.now()),
        isStopped: false,
        totals: ZERO_TOTALS,
        extras: NO_EXTRAS,
        offeredTunnelIds: [],
        correctionText: null,
        pauseCause: null,
      };
      return enqueue(() => trackTrip(trip, tunnels));
    },
    resume: (tunnels) =>
      enqueue(async () => {
        const { trip } = readable.getState();
        if (!trip) return;
        const pauseCause = trip.isStopped ? trip.pauseCause : 'appClosed';
        await trackTrip({ ...trip, isStopped: false, correctionText: null, pauseCause }, tunnels);
      }),
    stop: () =>
      enqueue(() => {
        endTracking();
        return changeTrip({ isStopped: true });
      }),
    edit: (changes) => void changeTrip(changes),
    clear: () =>
      enqueue(() => {
        endTracking();
        setState({ trip: null });
        return saveCheckpoint();
      }),
    restore: (cleared) =>
      enqueue(() => {
        // The undone income line keeps the old id, and the server drops an id reused in another shift.
        setState(({ trip }) => ({ trip: trip ?? { ...cleared, id: uuid() } }));
        return saveCheckpoint();
      }),
    close: () =>
      enqueue(async () => {
        endTracking();
        if (readable.getState().trip) await saveCheckpoint();
      }),
  };
}
