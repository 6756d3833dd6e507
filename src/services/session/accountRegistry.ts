import { z } from 'zod';

import type { KeyValueStorage } from '@/db/keyValueStorage';
import { decodeStoredText } from '@/db/quarantine';
import { openStoredValue } from '@/db/storedValue';

import type { SecretStore } from '../ports';

const TOKENS_KEY = 'sessionTokens';

const accountSchema = z.object({
  /** Names the account's data on this phone: the user id at its first sign-in here. */
  storeId: z.string(),
  userId: z.string(),
  email: z.string(),
  profileExists: z.boolean(),
  status: z.enum(['active', 'expired', 'signingOut', 'signedOut', 'erasing']),
});

export type Account = z.output<typeof accountSchema>;

/** `expired` follows a 401, and leaves the records open. */
export function isOpen({ status }: Account): boolean {
  return status === 'active' || status === 'expired';
}

export function isClosing({ status }: Account): boolean {
  return status === 'signingOut' || status === 'erasing';
}

/** The accounts that have data on this phone, and the last session token of each. */
export interface AccountRegistry {
  list(): Account[];
  find(storeId: string): Account | undefined;
  getToken(storeId: string): string | undefined;
  save(account: Account, token?: string): Promise<void>;
  remove(storeId: string): Promise<void>;
}

export async function openAccountRegistry(
  storage: KeyValueStorage,
  secrets: SecretStore,
): Promise<AccountRegistry> {
  const accounts = await openStoredValue(storage, 'accounts', z.array(accountSchema), []);
  // The iOS keychain outlives the app, so a token with no account is from before a reinstall.
  if (accounts.getState().length === 0) await secrets.remove(TOKENS_KEY);
  // An unreadable keychain costs a sign-in. It must not lock the driver out of the records.
  const storedTokens = (await secrets.get(TOKENS_KEY).catch(() => null)) ?? '{}';
  let tokens = decodeStoredText(storedTokens, z.record(z.string(), z.string().optional())) ?? {};

  async function setToken(storeId: string, token: string | undefined): Promise<void> {
    const nextTokens = { ...tokens, [storeId]: token };
    await secrets.set(TOKENS_KEY, JSON.stringify(nextTokens));
    tokens = nextTokens;
  }

  const excludeStore = (all: Account[], storeId: string): Account[] =>
    all.filter((account) => account.storeId !== storeId);

  return {
    list: accounts.getState,
    find: (storeId) => accounts.getState().find((account) => account.storeId === storeId),
    getToken: (storeId) => tokens[storeId],
    async save(account, token) {
      if (token) await setToken(account.storeId, token);
      await accounts.update((all) => [...excludeStore(all, account.storeId), account]);
    },
    async remove(storeId) {
      await setToken(storeId, undefined);
      await accounts.update((all) => excludeStore(all, storeId));
    },
  };
}
