import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AlertTopic } from '@/core/contract/alerts';
import type { AlertMessage, Push } from '@/services/info/ports';

export interface FakePush extends Push {
  topics: StoreApi<AlertTopic[]>;
  /** Delivers `message` to the running app, if this phone is subscribed to its topic. */
  emit(message: AlertMessage): void;
}

/** Uses no browser or native API, so it also loads on a development build and in Node. */
export function createFakePush(): FakePush {
  const token = `fake-${Math.random().toString(36).slice(2)}`;
  const topics = createStore<AlertTopic[]>(() => []);
  const listeners = new Set<(message: AlertMessage) => void>();
  const listOtherTopics = (topic: AlertTopic): AlertTopic[] =>
    topics.getState().filter((other) => other !== topic);

  return {
    topics,
    register: async () => ({ token, topics: topics.getState(), platform: 'android' }),
    subscribe: (topic) => topics.setState([...listOtherTopics(topic), topic], true),
    unsubscribe: (topic) => topics.setState(listOtherTopics(topic), true),
    addAlertListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(message) {
      if (!topics.getState().includes(message.topic)) return;
      for (const listener of listeners) listener(message);
    },
  };
}
