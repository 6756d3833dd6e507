import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { validateLabelDraft, type CodeContent } from '@/core/wallet/qrCode';
import { useDraft } from '@/hooks/useDraft';
import { useDriver } from '@/hooks/useServices';
import { FormPage } from '@/ui/components/FormPage';
import { Notice } from '@/ui/components/Notice';
import { useLeaveGuard } from '@/ui/interaction/useLeaveGuard';

import { CodeFields } from '../CodeFields';
import { useCodeWarning } from '../useCodeWarning';
import { useSlots } from '../useSlots';

export function ReviewStep({
  code,
  onSaved,
}: {
  code: CodeContent;
  onSaved(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { codes } = useDriver().wallet;
  const slot = useSlots()[code.scheme];
  const hasWarning = useCodeWarning(code.payload) !== '';
  const form = useDraft({ label: slot.code?.label ?? '' }, validateLabelDraft);
  // The code looks finished here, so leaving without Save always asks first.
  const leaveStep = useLeaveGuard(true);
  const name = t(`wallet.schemes.${code.scheme}`);

  async function saveCode(): Promise<void> {
    const submission = form.submit();
    if (!submission) return;
    await codes.save({ ...code, ...submission.values });
    leaveStep(onSaved);
  }

  return (
    <FormPage
      title={t('walletImport.title', { scheme: name })}
      hasProblems={form.hasProblems}
      saveLabel={hasWarning ? t('walletImport.saveAnyway') : undefined}
      onSave={saveCode}
    >
      {slot.status !== 'empty' && (
        <Notice icon={RefreshCw} message={t('walletImport.replaces', { scheme: name })} />
      )}
      <CodeFields code={code} labelField={form.bind('label')} />
    </FormPage>
  );
}
