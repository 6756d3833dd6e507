import { createStore } from 'zustand/vanilla';

import { acknowledgementSchema, type SessionGrant } from '@/core/contract/auth';
import type { ReadableState } from '@/db/storedValue';
import { createTaskQueue } from '@/db/taskQueue';

import { createBackend, type Backend } from '../backend/backend';
import type { PhoneContext } from '../context';
import { eraseDriverData, openDriver, type Driver } from '../driver';
import { openAccountRegistry, type Account } from './accountRegistry';

interface SessionState {
  account: Account | null;
  driver: Driver | null;
  /** The driver chose to go on with this phone's records after the session expired. */
  isSignInDeferred: boolean;
}

export interface Session extends ReadableState<SessionState> {
  signIn(grant: SessionGrant): Promise<void>;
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

  const findAccount = (storeId: string): Account | undefined =>
    registry.list().find((account) => account.storeId === storeId);

  /** For work that follows a server's answer. If it fails, the next such answer repeats it. */
  function enqueueInBackground(task: () => Promise<void>): void {
    enqueue(task).catch(() => undefined);
  }

  async function closeDriver(): Promise<void> {
    const { driver } = readable.getState();
    setState(SIGNED_OUT);
    await driver?.close();
  }

  async function eraseStore(storeId: string): Promise<void> {
    if (readable.getState().account?.storeId === storeId) await closeDriver();
    await eraseDriverData(ports, storeId);
    await registry.remove(storeId);
  }

  async function expireToken(storeId: string, token: string | undefined): Promise<void> {
    const current = findAccount(storeId);
    if (current?.status !== 'active' || registry.getToken(storeId) !== token) return;
    const account: Account = { ...current, status: 'expired' };
    await registry.save(account);
    setState({ account });
  }

  /** Sends only the token of `storeId`, so one driver's records never go up as another's. */
  function createAccountBackend(storeId: string): Backend {
    return {
      async send(request) {
        if (findAccount(storeId)?.status !== 'active') return { kind: 'unauthorized' };
        const token = registry.getToken(storeId);
        const reply = await createBackend(ports.http, token).send(request);
        if (reply.kind === 'unauthorized') enqueueInBackground(() => expireToken(storeId, token));
        if (reply.kind === 'accountDeleted') enqueueInBackground(() => eraseStore(storeId));
        return reply;
      },
    };
  }

  /** Revokes the last token of `storeId`. The answer also tells whether its account is deleted. */
  async function revokeToken(storeId: string): Promise<{ isAccountDeleted: boolean }> {
    const reply = await createBackend(ports.http, registry.getToken(storeId)).send({
      method: 'DELETE',
      path: '/auth/session',
      replySchema: acknowledgementSchema,
    });
    return { isAccountDeleted: reply.kind === 'accountDeleted' };
  }

  async function activateAccount(account: Account): Promise<void> {
    const driver =
      readable.getState().driver ??
      (await openDriver(phone, account.storeId, createAccountBackend(account.storeId)));
    setState({ account, driver, isSignInDeferred: false });
  }

  async function signOutCurrent(): Promise<void> {
    const account = registry.list().find(({ status }) => status !== 'signedOut');
    if (!account) return;
    await registry.save({ ...account, status: 'signedOut' });
    void revokeToken(account.storeId);
    await closeDriver();
  }

  async function chooseStoreId({ userId, email }: SessionGrant): Promise<string> {
    const known = registry.list().find((account) => account.userId === userId);
    if (known) return known.storeId;
    // The same address under a new id: the server either lost the account in a restore, and this
    // phone must bring its records back, or deleted it, and they must not come back.
    const previous = registry.list().find((account) => account.email === email);
    if (!previous) return userId;
    if (!(await revokeToken(previous.storeId)).isAccountDeleted) return previous.storeId;
    await eraseStore(previous.storeId);
    return userId;
  }

  await enqueue(async () => {
    const account = registry.list().find(({ status }) => status !== 'signedOut');
    if (account) await activateAccount(account);
  });

  // Completes a sign-out made offline, and erases an account deleted from another phone.
  for (const { storeId } of registry.list().filter(({ status }) => status !== 'active')) {
    void revokeToken(storeId).then(({ isAccountDeleted }) => {
      if (isAccountDeleted) enqueueInBackground(() => eraseStore(storeId));
    });
  }

  return {
    ...readable,
    signIn: (grant) =>
      enqueue(async () => {
        const { token, ...identity } = grant;
        const account: Account = {
          ...identity,
          storeId: await chooseStoreId(grant),
          status: 'active',
        };
        if (readable.getState().account?.storeId !== account.storeId) await signOutCurrent();
        await registry.save(account, token);
        void readable.getState().driver?.sync.syncNow();
        await activateAccount(account);
      }),
    signOut: ({ eraseRecords }) =>
      enqueue(async () => {
        const { account } = readable.getState();
        await signOutCurrent();
        if (account && eraseRecords) await eraseStore(account.storeId);
      }),
    eraseAccount: () =>
      enqueue(async () => {
        const { account } = readable.getState();
        if (account) await eraseStore(account.storeId);
      }),
    setSignInDeferred: (isSignInDeferred) => setState({ isSignInDeferred }),
  };
}
