import type { DriverContext } from '../context';
import { openBannerCache, type BannerCache } from './bannerCache';
import { requestDeletion, type DeletionProblem } from './deletion';
import { openFeedbackQueue, type FeedbackQueue } from './feedbackQueue';
import { openSubscription, type Subscription } from './subscription';

export interface AccountServices {
  subscription: Subscription;
  banners: BannerCache;
  feedback: FeedbackQueue;
  /** Deletes the account on the server. On null, erase the phone's copy through the session. */
  requestDeletion(): Promise<DeletionProblem | null>;
  close(): Promise<void>;
}

export async function openAccountServices(context: DriverContext): Promise<AccountServices> {
  const [subscription, banners, feedback] = await Promise.all([
    openSubscription(context),
    openBannerCache(context),
    openFeedbackQueue(context),
  ]);
  return {
    subscription,
    banners,
    feedback,
    requestDeletion: () => requestDeletion(context.backend),
    async close() {
      for (const service of [subscription, banners, feedback]) service.close();
    },
  };
}
