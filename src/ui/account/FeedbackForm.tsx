import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_FEEDBACK_DRAFT, validateFeedbackDraft } from '@/core/account/feedbackForm';
import { FEEDBACK_CATEGORIES, MAX_FEEDBACK_LENGTH } from '@/core/contract/account';
import { useDraft } from '@/hooks/useDraft';
import { useDriver } from '@/hooks/useServices';
import { FormPage } from '@/ui/components/FormPage';
import { LabelledInput } from '@/ui/components/LabelledInput';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { Typography } from '@/ui/components/Typography';
import { useLeaveGuard } from '@/ui/interaction/useLeaveGuard';

export function FeedbackForm({ onQueued }: { onQueued(): void }): ReactElement {
  const { t } = useTranslation();
  const { feedback } = useDriver().account;
  const form = useDraft(EMPTY_FEEDBACK_DRAFT, validateFeedbackDraft);
  const leaveForm = useLeaveGuard(form.isDirty);
  const textField = form.bind('text');
  // In code points, as the schema counts, so that a character such as 𠝹 is one.
  const length = [...textField.value.trim()].length;
  const excessCount = length - MAX_FEEDBACK_LENGTH;

  async function queueFeedback(): Promise<void> {
    const submission = form.submit();
    if (!submission) return;
    await feedback.addMessage(submission.values);
    leaveForm(onQueued);
  }

  return (
    <FormPage
      title={t('feedback.title')}
      saveLabel={t('feedback.send')}
      hasProblems={form.hasProblems}
      onSave={queueFeedback}
    >
      <OptionGroup
        label={t('feedback.category')}
        options={FEEDBACK_CATEGORIES}
        getLabel={(category) => t(`feedback.categories.${category}`)}
        {...form.bind('category')}
      />
      <LabelledInput
        {...textField}
        label={t('feedback.text')}
        placeholder={t(`feedback.placeholders.${form.draft.category}`)}
        hint={t('feedback.length', { length, max: MAX_FEEDBACK_LENGTH })}
        error={excessCount > 0 ? t('feedback.excess', { count: excessCount }) : textField.error}
        multiline
        rows={6}
      />
      <Typography variant="caption" color="quiet">
        {t('feedback.sentWith')}
      </Typography>
    </FormPage>
  );
}
