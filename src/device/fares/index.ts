import type { FarePorts } from '@/services/fares/ports';

export function createFarePorts(): FarePorts {
  return {};
}
