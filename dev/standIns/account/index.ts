import type { AccountPorts } from '@/services/account/ports';

import { recordDeviceEvent } from '../deviceLog';
import { browserAppleAuthorizer } from './appleAuthorizer';
import { createDevBilling } from './billing';

export function createBrowserAccountPorts(): AccountPorts {
  return {
    billing: createDevBilling(),
    appleAuthorizer: browserAppleAuthorizer,
    speech: { speakText: async (text) => recordDeviceEvent('speech', text) },
  };
}
