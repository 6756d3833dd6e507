import { profileSchema, type DriverType, type Profile } from './contract/profile';
import { acceptValue, collectFields, parseOptional, parseText, type FormResult } from './forms';
import { formatPhone, parsePhone } from './phone';

export type ProfileDetails = Pick<Profile, 'displayName' | 'driverType' | 'licenceLast4' | 'phone'>;

export interface ProfileDraft {
  displayName: string;
  driverType: DriverType;
  licenceLast4: string;
  phone: string;
}

export function toProfileDraft(profile: Profile | null): ProfileDraft {
  return {
    displayName: profile?.displayName ?? '',
    driverType: profile?.driverType ?? 'taxi',
    licenceLast4: profile?.licenceLast4 ?? '',
    phone: profile?.phone ? formatPhone(profile.phone) : '',
  };
}

export function validateProfileDraft(draft: ProfileDraft): FormResult<ProfileDetails> {
  const { shape } = profileSchema;
  const licence = parseText(draft.licenceLast4.normalize('NFKC'), shape.licenceLast4);
  return collectFields<ProfileDetails>({
    displayName: parseText(draft.displayName, shape.displayName),
    driverType: acceptValue(draft.driverType),
    licenceLast4: licence.ok ? licence : { ok: false, problem: 'invalidLicence' },
    phone: parseOptional(draft.phone, parsePhone),
  });
}
