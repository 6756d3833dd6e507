import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useDriver } from '@/hooks/useServices';

export const FARE_TOOLS = ['taxi', 'gps', 'rideHail'] as const;

type FareTool = (typeof FARE_TOOLS)[number];

/** The tool that `?tool=` names. Without one, the last shown, or the one that suits the driver. */
export function useFareTool(): [FareTool, (tool: FareTool) => void] {
  const { records, fares } = useDriver();
  const params = useLocalSearchParams<{ tool?: string }>();
  const linkedTool = FARE_TOOLS.find((tool) => tool === params.tool);
  const [lastTool, setLastTool] = useState<FareTool>(() => {
    if (fares.gpsTrip.getState().trip) return 'gps';
    return records.getState().profile?.driverType === 'rideHail' ? 'rideHail' : 'taxi';
  });
  if (linkedTool && linkedTool !== lastTool) setLastTool(linkedTool);
  return [linkedTool ?? lastTool, (tool) => router.setParams({ tool })];
}
