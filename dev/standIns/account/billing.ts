import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { NO_SUBSCRIPTION, type SubscriptionStatus } from '@/core/contract/account';
import type { Billing, Plan, PurchaseResult } from '@/services/account/ports';

import { standInsClient } from './standInsClient';

const RECEIPT_KEY = 'receipt';

/**
 * Buys from the dev server's store, in a browser or a development build. An install knows of the
 * purchase only once it holds a receipt, so a reinstall needs Restore.
 */
export function createDevBilling(): Billing {
  const storage = createAsyncStorage('dev-store');
  const saveReceipt = (): Promise<void> => storage.setItem(RECEIPT_KEY, 'true');
  const fetchStatus = async (): Promise<SubscriptionStatus> =>
    (await standInsClient.get<SubscriptionStatus>('/store/subscription')).data;

  return {
    getPlan: async () => (await standInsClient.get<Plan>('/store/plan')).data,
    async purchase(productId) {
      const response = await standInsClient.post<PurchaseResult>('/store/purchases', { productId });
      if (response.data.outcome === 'purchased') await saveReceipt();
      return response.data;
    },
    async restore() {
      const status = await fetchStatus();
      if (status.active) await saveReceipt();
      return status;
    },
    getStatus: async () => ((await storage.getItem(RECEIPT_KEY)) ? fetchStatus() : NO_SUBSCRIPTION),
  };
}
