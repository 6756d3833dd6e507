import { z } from 'zod';

import type { FeedbackDraft } from '@/core/account/feedbackForm';
import { feedbackSchema, type Feedback } from '@/core/contract/account';
import { acknowledgementSchema } from '@/core/contract/auth';
import { HOUR_MS, toInstant } from '@/core/time';
import { openStoredValue, type ReadableState } from '@/db/storedValue';

import type { DriverContext } from '../context';
import { createPoller } from '../poller';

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

  const poller = createPoller(ports, HOUR_MS, async () => {
    for (const message of readable.getState()) {
      const reply = await backend.send({
        method: 'POST',
        path: '/feedback',
        body: message,
        replySchema: acknowledgementSchema,
      });
      // One message that the server cannot store must not block the later ones.
      if (reply.kind === 'refused' || reply.kind === 'serverError') continue;
      if (reply.kind !== 'ok') return false;
      await update((queue) => queue.filter(({ id }) => id !== message.id));
    }
    return readable.getState().length === 0;
  });
  poller.watch();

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
      void poller.pollAgain();
    },
    uploadNow: poller.pollAgain,
    close: poller.stop,
  };
}
