import type { Profile } from '@/core/contract/profile';

import { RuleError, type RepositoryParts } from './parts';

type ProfileFields = Omit<Profile, 'updatedAt'>;

export interface ProfileRepository {
  create(fields: ProfileFields): Promise<void>;
  update(changes: Partial<ProfileFields>): Promise<void>;
}

export function createProfileRepository({ records }: RepositoryParts): ProfileRepository {
  return {
    create: (fields) =>
      records.transact(async ({ state, put, createStamp }) => {
        put('profile', { ...fields, updatedAt: createStamp(state.profile?.updatedAt) });
      }),
    update: (changes) =>
      records.transact(async ({ state: { profile }, put, createStamp }) => {
        if (!profile) throw new RuleError('recordMissing');
        if (Object.keys(changes).length === 0) return;
        put('profile', { ...profile, ...changes, updatedAt: createStamp(profile.updatedAt) });
      }),
  };
}
