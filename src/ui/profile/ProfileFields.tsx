import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DRIVER_TYPES } from '@/core/contract/profile';
import type { ProfileDetails, ProfileDraft } from '@/core/profileForm';
import type { DraftForm } from '@/hooks/useDraft';
import { LabelledInput } from '@/ui/components/LabelledInput';
import { OptionGroup } from '@/ui/components/OptionGroup';

export function ProfileFields({
  form,
}: {
  form: DraftForm<ProfileDraft, ProfileDetails>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LabelledInput
        label={t('profile.displayName')}
        autoComplete="name"
        {...form.bind('displayName')}
      />
      <OptionGroup
        label={t('profile.driverType')}
        options={DRIVER_TYPES}
        getLabel={(type) => t(`profile.driverTypes.${type}`)}
        {...form.bind('driverType')}
      />
      <LabelledInput
        label={t('profile.licenceLast4')}
        isOptional
        inputMode="numeric"
        {...form.bind('licenceLast4')}
      />
      <LabelledInput
        label={t('profile.phone')}
        isOptional
        inputMode="tel"
        autoComplete="tel"
        {...form.bind('phone')}
      />
    </>
  );
}
