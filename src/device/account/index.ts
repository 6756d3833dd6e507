import type { AccountPorts } from '@/services/account/ports';

import { buildSettings } from '../settings';
import { createAppleAuthorizer } from './appleAuthorizer';
import { systemSpeech } from './speech';

export function createAccountPorts(apiUrl: string): AccountPorts {
  const { appleServicesId } = buildSettings;
  return {
    billing: null,
    appleAuthorizer: appleServicesId ? createAppleAuthorizer(appleServicesId, apiUrl) : null,
    speech: systemSpeech,
  };
}
