import { NO_SUBSCRIPTION } from '@/core/contract/account';

/** A store in memory, whose purchases succeed at once. */
function createTestBilling() {
  const billing = {
    status: NO_SUBSCRIPTION,
    getPlan: async () => ({ productId: 'no_ads', displayPrice: 'HK$28', period: 'month' }),
    async purchase(productId) {
      billing.status = { active: true, productId, expiresAt: null };
      return { outcome: 'purchased', status: billing.status };
    },
    restore: async () => billing.status,
    getStatus: async () => billing.status,
  };
  return billing;
}

export function createTestAccountPorts() {
  return {
    billing: createTestBilling(),
    appleAuthorizer: null,
    speech: { async speakText() {} },
  };
}
