import { createStore } from 'zustand/vanilla';

import type { SessionGrant } from '@/core/contract/auth';
import type { ReadableState } from '@/db/storedValue';
import { createTaskQueue } from '@/db/taskQueue';

import type { PhoneContext } from '../context';
import { eraseDriverData, openDriver, resetCheckpoint, type Driver } from '../driver';
import { createAccountBackend, type AccountBackend } from './accountBackend';
import { isClosing, isOpen, openAccountRegistry, type Account } from './accountRegistry';

interface SessionState {
  account: Account | null;
  driver: Driver | null;
  /** The driver chose to go on with this phone's records after the session expired. */
  isSignInDeferred: boolean;
}

export interface Session extends ReadableState<SessionState> {
  /** Resolves to null on success. */
  signIn(grant: SessionGrant): Promise<'offline' | null>;
  signOut(options: { eraseRecords: boolean }): Promise<void>;
  /** Erases the current account from this phone, once the server has deleted it. */
  eraseAccount(): Promise<void>;
  setSignInDeferred(isSignInDeferred: boolean): void;
}

const SIGNED_OUT: SessionState = { account: null, driver: null, isSignInDeferred: false };

export async function openSession(phone: PhoneContext): Promise<Session> {
  const { ports } = phone;
  const registry = await openAccountRegistry(phone.phoneStorage, ports.secrets);
  const { setState, ...readable } = createStore<SessionState>(() => SIGNED_OUT);
  const enqueue = createTaskQueue();

  function connectAccount({ storeId }: Account): AccountBackend {
    return createAccountBackend({
      http: ports.http,
      registry,
      storeId,
      onTokenRejected(reason, token) {
        // If this fails, the next rejection of the token repeats it.
        enqueue(async () => {
          const account = registry.find(storeId);
          if (!account || account.status === 'erasing' || registry.getToken(storeId) !== token)
            return;
          if (reason === 'accountDeleted') await closeAccount({ ...account, status: 'erasing' });
          else if (account.status === 'active') await expireAccount(account);
        }).catch(() => undefined);
      },
    });
  }

  async function expireAccount(current: Account): Promise<void> {
    const account: Account = { ...current, status: 'expired' };
    await registry.save(account);
    setState({ account });
  }

  async function activateAccount(account: Account): Promise<void> {
    const driver =
      readable.getState().driver ??
      (await openDriver(phone, account.storeId, connectAccount(account)));
    setState({ account, driver, isSignInDeferred: false });
  }

  async function closeDriver({ storeId }: Account): Promise<void> {
    const { account, driver } = readable.getState();
    if (account?.storeId !== storeId) return;
    setState(SIGNED_OUT);
    await driver?.close();
  }

  /** Stores the status `signingOut` or `erasing` first, so that a launch can finish the work. */
  async function closeAccount(account: Account): Promise<void> {
    await registry.save(account);
    void connectAccount(account).revokeToken();
    await closeDriver(account);
    if (account.status === 'signingOut') return registry.save({ ...account, status: 'signedOut' });
    await eraseDriverData(ports, account.storeId);
    await registry.remove(account.storeId);
  }

  async function closeOpenAccount(status: 'signingOut' | 'erasing'): Promise<void> {
    const account = registry.list().find(isOpen);
    if (account) await closeAccount({ ...account, status });
  }

  /** Resolves to undefined if the choice needs an answer that the server did not give. */
  async function chooseStoreId({ userId, email }: SessionGrant): Promise<string | undefined> {
    const known = registry.list().find((account) => account.userId === userId);
    if (known) return known.storeId;
    const previous = registry.list().find((account) => account.email === email);
    if (!previous) return userId;

    // The same address under a new id: the server either deleted the account, and its records must
    // not come back, or lost it in a restore, and this phone must bring them back.
    const { kind } = await connectAccount(previous).revokeToken();
    if (kind === 'accountDeleted') {
      await closeAccount({ ...previous, status: 'erasing' });
      return userId;
    }
    if (kind !== 'ok' && kind !== 'unauthorized') return undefined;
    await closeDriver(previous);
    await resetCheckpoint(ports, previous.storeId);
    return previous.storeId;
  }

  async function resumeClosing(account: Account): Promise<void> {
    // Closing a driver ends the reminders and the live activity. An open account replaces them.
    if (!registry.list().some(isOpen)) await activateAccount(account).catch(() => undefined);
    await closeDriver(account);
    await closeAccount(account);
  }

  /** Completes a sign-out made offline, and erases an account deleted from another phone. */
  function revokeInactiveTokens(): void {
    for (const account of registry.list()) {
      if (account.status !== 'active') void connectAccount(account).revokeToken();
    }
  }

  await enqueue(async () => {
    // After a failure the account stays closed, and the next launch or sign-in tries again.
    for (const account of registry.list().filter(isClosing)) {
      await resumeClosing(account).catch(() => undefined);
    }
    const account = registry.list().find(isOpen);
    if (account) await activateAccount(account);
  });

  revokeInactiveTokens();
  ports.network.subscribe((isOnline) => isOnline && revokeInactiveTokens());

  return {
    ...readable,
    signIn: (grant) =>
      enqueue(async () => {
        for (const account of registry.list().filter(isClosing)) await closeAccount(account);
        const storeId = await chooseStoreId(grant);
        if (storeId === undefined) return 'offline';
        if (readable.getState().account?.storeId !== storeId) await closeOpenAccount('signingOut');

        const { token, ...identity } = grant;
        const account: Account = { ...identity, storeId, status: 'active' };
        await registry.save(account, token);
        void readable.getState().driver?.sync.syncNow();
        await activateAccount(account);
        return null;
      }),
    signOut: ({ eraseRecords }) =>
      enqueue(() => closeOpenAccount(eraseRecords ? 'erasing' : 'signingOut')),
    eraseAccount: () => enqueue(() => closeOpenAccount('erasing')),
    setSignInDeferred: (isSignInDeferred) => setState({ isSignInDeferred }),
  };
}
