import { createStore } from 'zustand/vanilla';

import { toInstant } from '@/core/time';
import { findRefusal } from '@/core/wallet/payloads';
import { qrCodeSchema, SCHEMES, type QrCode, type Scheme } from '@/core/wallet/qrCode';
import type { ReadableState } from '@/db/storedValue';
import { createTaskQueue } from '@/db/taskQueue';

import type { DriverContext } from '../context';

/** A slot is `unreadable` while the phone is locked, or if its value is damaged. */
export type Slot =
  | { status: 'loading' | 'empty' | 'unreadable'; code?: undefined }
  | { status: 'filled'; code: QrCode };

export type Slots = Record<Scheme, Slot>;

export interface CodeStore extends ReadableState<Slots> {
  /** Reads each slot that has not been read successfully. Never rejects. */
  load(): Promise<void>;
  save(details: Pick<QrCode, 'scheme' | 'payload' | 'label'>): Promise<void>;
  remove(scheme: Scheme): Promise<void>;
  /** Resolves once every queued write has ended. */
  flush(): Promise<void>;
}

const LOADING: Slot = { status: 'loading' };

export function getSecretKey(storeId: string, scheme: Scheme): string {
  return `wallet.${storeId}.${scheme}`;
}

/** False while any slot might still turn out to hold a code. */
export function isWalletEmpty(slots: Slots): boolean {
  return SCHEMES.every((scheme) => slots[scheme].status === 'empty');
}

export function createCodeStore({ ports, storeId }: DriverContext): CodeStore {
  const { walletSecrets, clock, uuid } = ports;
  const enqueue = createTaskQueue();
  const { setState, ...readable } = createStore<Slots>(() => ({
    fps: LOADING,
    payme: LOADING,
    alipay: LOADING,
    wechat: LOADING,
  }));

  async function readSlot(scheme: Scheme): Promise<Slot> {
    try {
      const text = await walletSecrets.get(getSecretKey(storeId, scheme));
      if (text === null) return { status: 'empty' };
      return { status: 'filled', code: qrCodeSchema.parse(JSON.parse(text)) };
    } catch {
      return { status: 'unreadable' };
    }
  }

  const setSlot = (scheme: Scheme, slot: Slot): void => setState({ [scheme]: slot });

  return {
    ...readable,
    load: () =>
      enqueue(async () => {
        const unread = SCHEMES.filter((scheme) =>
          ['loading', 'unreadable'].includes(readable.getState()[scheme].status),
        );
        const entries = unread.map(async (scheme) => [scheme, await readSlot(scheme)] as const);
        setState(Object.fromEntries(await Promise.all(entries)));
      }),
    save: (details) =>
      enqueue(async () => {
        const refusal = findRefusal(details.payload);
        if (refusal) throw new Error(`The payload for ${details.scheme} is refused: ${refusal}`);
        const code = qrCodeSchema.parse({
          ...details,
          id: readable.getState()[details.scheme].code?.id ?? uuid(),
          userId: storeId,
          updatedAt: toInstant(clock.now()),
        });
        await walletSecrets.set(getSecretKey(storeId, code.scheme), JSON.stringify(code));
        setSlot(code.scheme, { status: 'filled', code });
      }),
    remove: (scheme) =>
      enqueue(async () => {
        await walletSecrets.remove(getSecretKey(storeId, scheme));
        setSlot(scheme, { status: 'empty' });
      }),
    flush: () => enqueue(async () => undefined),
  };
}
