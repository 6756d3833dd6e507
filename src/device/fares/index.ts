import type { FarePorts } from '@/services/fares/ports';

import { createBackgroundLocation } from './backgroundLocation';
import { foregroundLocation } from './foregroundLocation';

export function createFarePorts(): FarePorts {
  return { location: foregroundLocation, backgroundLocation: createBackgroundLocation() };
}
