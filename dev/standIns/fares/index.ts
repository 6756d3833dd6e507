import type { FarePorts } from '@/services/fares/ports';

export function createBrowserFarePorts(): FarePorts {
  return {};
}
