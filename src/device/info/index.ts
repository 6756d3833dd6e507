import type { InfoPorts } from '@/services/info/ports';

export function createInfoPorts(): InfoPorts {
  return {};
}
