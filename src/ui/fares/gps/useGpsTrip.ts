import { useStore } from 'zustand';

import { createEstimate, type Estimate } from '@/core/fares/estimate';
import { selectFareTable } from '@/core/fares/fareTables';
import type { Trip } from '@/core/trip/trip';
import { useDriver } from '@/hooks/useServices';
import { useTunnels } from '@/hooks/useTunnels';

export interface PricedTrip extends Trip {
  phase: 'running' | 'interrupted' | 'stopped';
  estimate: Estimate;
}

/** The GPS trip, priced by the table in force at its start. Null when there is none. */
export function useGpsTrip(): PricedTrip | null {
  const { gpsTrip, tables } = useDriver().fares;
  const { trip, isTracking } = useStore(gpsTrip);
  const publishedTables = useStore(tables);
  const tunnels = useTunnels();
  if (!trip) return null;

  const table = selectFareTable(publishedTables, trip.taxiType, trip.startedAt);
  const idlePhase = trip.isStopped ? 'stopped' : 'interrupted';
  return {
    ...trip,
    phase: isTracking ? 'running' : idlePhase,
    estimate: createEstimate(table, trip.totals, trip.extras, tunnels),
  };
}
