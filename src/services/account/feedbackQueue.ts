import { z } from 'zod';

import type { FeedbackDraft } from '@/core/account/feedbackForm';
import { feedbackSchema, type Feedback } from '@/core/contract/account';
import { acknowledgementSchema } from '@/core/contract/auth';
import { toInstant } from '@/core/time';
import { openStoredValue, type ReadableState } from '@/db/storedValue';

import type { DriverContext } from '../context';
import { startRecurringTask } from './recurringTask';
import { sendOrThrow } from './sendOrThrow';

/** The messages that the server has not acknowledged yet, oldest first. */
export interface FeedbackQueue extends ReadableState<Feedback[]> {
  /** Resolves once the message is stored on the phone. The upload follows in the background. */
  addMessage(draft: FeedbackDraft): Promise<void>;
  uploadNow(): Promise<void>;
  close(): void;
}

export async function openFeedbackQueue(context: DriverContext): Promise<FeedbackQueue> {
  const { ports, accountStorage, backend } = context;
  const { update, ...readable } = await openStoredValue(
    accountStorage,
    'feedbackQueue',
    z.array(feedbackSchema),
    [],
  );

  const uploads = startRecurringTask(ports, async () => {
    for (const message of readable.getState()) {
      await sendOrThrow(backend, {
        method: 'POST',
        path: '/feedback',
        body: message,
        replySchema: acknowledgementSchema,
      });
      await update((queue) => queue.filter(({ id }) => id !== message.id));
    }
  });

  return {
    ...readable,
    async addMessage(draft) {
      const message: Feedback = {
        ...draft,
        id: ports.uuid(),
        createdAt: toInstant(ports.clock.now()),
        appVersion: ports.appVersion,
      };
      await update((queue) => [...queue, message]);
      void uploads.runNow();
    },
    uploadNow: uploads.runNow,
    close: uploads.stop,
  };
}
