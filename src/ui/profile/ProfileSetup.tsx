import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toProfileDraft, validateProfileDraft } from '@/core/profileForm';
import { useDraft } from '@/hooks/useDraft';
import { useAppServices, useLogbook } from '@/hooks/useServices';
import { FormPage } from '@/ui/components/FormPage';
import { SignOutButton } from '@/ui/settings/SignOutButton';
import { VehicleList } from '@/ui/vehicles/VehicleList';

import { ProfileFields } from './ProfileFields';

export function ProfileSetup(): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { appearance } = useAppServices();
  const form = useDraft(toProfileDraft(null), validateProfileDraft);

  async function createProfile(): Promise<void> {
    const submission = form.submit();
    if (!submission) return;
    await logbook.profile.create({ ...submission.values, ...appearance.getState() });
  }

  return (
    <FormPage
      kind="root"
      title={t('profile.setupTitle')}
      saveLabel={t('profile.continue')}
      hasProblems={form.hasProblems}
      onSave={createProfile}
    >
      <ProfileFields form={form} />
      <VehicleList driverType={form.draft.driverType} />
      <SignOutButton />
    </FormPage>
  );
}
