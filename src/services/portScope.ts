import type { DevicePorts, Unsubscribe } from './ports';

type Listener = (value: boolean) => void;

/** After `close`, no timer or subscription that was made through the returned `ports` fires. */
export function createPortScope(ports: DevicePorts): { ports: DevicePorts; close(): void } {
  const { clock, lifecycle, network } = ports;
  const subscriptions = new Set<Unsubscribe>();
  let isClosed = false;

  function subscribeInScope(
    source: typeof lifecycle | typeof network,
    listener: Listener,
  ): Unsubscribe {
    if (isClosed) return () => undefined;
    const unsubscribe = source.subscribe(listener);
    subscriptions.add(unsubscribe);
    return () => {
      if (subscriptions.delete(unsubscribe)) unsubscribe();
    };
  }

  return {
    ports: {
      ...ports,
      clock: {
        ...clock,
        schedule: (task, delayMs) =>
          clock.schedule(() => {
            if (!isClosed) task();
          }, delayMs),
      },
      lifecycle: {
        ...lifecycle,
        subscribe: (listener) => subscribeInScope(lifecycle, listener),
      },
      network: {
        ...network,
        subscribe: (listener) => subscribeInScope(network, listener),
      },
    },
    close() {
      isClosed = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      subscriptions.clear();
    },
  };
}
