import type { SubscriptionStatus } from '@/core/contract/account';
import type { AppleCredential } from '@/core/contract/apple';
import type { Locale } from '@/core/contract/profile';

export interface Plan {
  productId: string;
  /** As the store formats it, such as `HK$28.00`. */
  displayPrice: string;
  period: 'month' | 'year';
}

export type PurchaseResult =
  | { outcome: 'purchased'; status: SubscriptionStatus }
  /** `pending` awaits approval or payment outside the app. */
  | { outcome: 'cancelled' | 'pending' };

/** The phone's store. Each call rejects if it fails or times out. */
export interface Billing {
  getPlan(): Promise<Plan>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<SubscriptionStatus>;
  getStatus(): Promise<SubscriptionStatus>;
}

export interface AppleAuthorizer {
  /** Shows Apple's sign-in page. Resolves to null if the driver cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

export interface Speech {
  /** Speaks `zh-Hant` in Cantonese. Rejects if the phone has no voice for `locale`. */
  speakText(text: string, locale: Locale): Promise<void>;
}

export interface AccountPorts {
  /** Null in a build that has no store billing. */
  billing: Billing | null;
  /** Null in a build that has no Apple settings. */
  appleAuthorizer: AppleAuthorizer | null;
  speech: Speech;
}
