import type { InfoPorts } from '@/services/info/ports';

export function createBrowserInfoPorts(): InfoPorts {
  return {};
}
