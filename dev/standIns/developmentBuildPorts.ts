import { createDevicePorts } from '@/device';
import type { DevicePorts } from '@/services/ports';

import { createDevBilling } from './account/billing';
import { apiUrl } from './addresses';
import { createFakePush } from './info/fakePush';

export function createDevelopmentBuildPorts(): DevicePorts {
  return { ...createDevicePorts(apiUrl), billing: createDevBilling(), push: createFakePush() };
}
