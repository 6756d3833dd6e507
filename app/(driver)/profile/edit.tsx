import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toProfileDraft, validateProfileDraft } from '@/core/profileForm';
import { useDraft } from '@/hooks/useDraft';
import { useLogbook, useRecords } from '@/hooks/useServices';
import { FormPage } from '@/ui/components/FormPage';
import { useLeaveGuard } from '@/ui/interaction/useLeaveGuard';
import { ProfileFields } from '@/ui/profile/ProfileFields';

export default function EditProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const form = useDraft(toProfileDraft(useRecords((state) => state.profile)), validateProfileDraft);
  const leavePage = useLeaveGuard(form.isDirty);

  async function saveProfile(): Promise<void> {
    const submission = form.submit();
    if (!submission) return;
    await logbook.profile.update(submission.changes);
    leavePage();
  }

  return (
    <FormPage title={t('profile.editTitle')} hasProblems={form.hasProblems} onSave={saveProfile}>
      <ProfileFields form={form} />
    </FormPage>
  );
}
