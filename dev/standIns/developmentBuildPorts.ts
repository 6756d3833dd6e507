import { createDevicePorts } from '@/device';
import type { DevicePorts } from '@/services/ports';

import { createDevBilling } from './account/billing';
import { apiUrl } from './addresses';

export function createDevelopmentBuildPorts(): DevicePorts {
  return { ...createDevicePorts(apiUrl), billing: createDevBilling() };
}
