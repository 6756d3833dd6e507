import type { AccountPorts } from '@/services/account/ports';

import { readBuildSetting } from '../settings';
import { createAppleAuthorizer } from './appleAuthorizer';
import { systemSpeech } from './speech';

export function createAccountPorts(): AccountPorts {
  const servicesId = readBuildSetting('appleServicesId');
  const apiUrl = readBuildSetting('apiUrl');
  return {
    billing: null,
    appleAuthorizer: servicesId && apiUrl ? createAppleAuthorizer(servicesId, apiUrl) : null,
    speech: systemSpeech,
  };
}
