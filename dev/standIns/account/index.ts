import type { AccountPorts } from '@/services/account/ports';

export function createBrowserAccountPorts(): AccountPorts {
  return {};
}
