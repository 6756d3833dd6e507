import { createDevicePorts } from '@/device';
import type { DevicePorts } from '@/services/ports';

import { apiUrl } from './addresses';

export function createDevelopmentBuildPorts(): DevicePorts {
  return createDevicePorts(apiUrl);
}
