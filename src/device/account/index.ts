import type { AccountPorts } from '@/services/account/ports';

export function createAccountPorts(): AccountPorts {
  return {};
}
