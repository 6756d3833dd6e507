import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toProfileDraft, validateProfileDraft } from '@/core/profileForm';
import { useDraft } from '@/hooks/useDraft';
import { useAppServices, useLogbook } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Page } from '@/ui/components/Page';
import { useAction } from '@/ui/interaction/useAction';
import { SignOutButton } from '@/ui/settings/SignOutButton';
import { VehicleList } from '@/ui/vehicles/VehicleList';

import { ProfileFields } from './ProfileFields';

export function ProfileSetup(): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const { appearance } = useAppServices();
  const form = useDraft(toProfileDraft(null), validateProfileDraft);

  const save = useAction(async () => {
    const submission = form.submit();
    if (submission)
      await logbook.profile.create({ ...submission.values, ...appearance.getState() });
  });

  return (
    <Page
      kind="root"
      title={t('profile.setupTitle')}
      footer={
        <ActionButton label={t('profile.continue')} onPress={save.run} isBusy={save.isBusy} />
      }
    >
      <ProfileFields form={form} />
      <VehicleList />
      <SignOutButton />
    </Page>
  );
}
