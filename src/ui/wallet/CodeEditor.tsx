import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { validateLabelDraft, type Scheme } from '@/core/wallet/qrCode';
import { useDraft } from '@/hooks/useDraft';
import { useDriver } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { FormPage } from '@/ui/components/FormPage';
import { usePrompts } from '@/ui/components/Prompt';
import { useAction } from '@/ui/interaction/useAction';
import { useLeaveGuard } from '@/ui/interaction/useLeaveGuard';

import { CodeFields } from './CodeFields';
import { MissingCode } from './MissingCode';
import { useSlots } from './useSlots';

export function CodeEditor({ scheme }: { scheme: Scheme }): ReactElement {
  const { t } = useTranslation();
  const { codes } = useDriver().wallet;
  const { confirm } = usePrompts();
  const { status, code } = useSlots()[scheme];
  const form = useDraft({ label: code?.label ?? '' }, validateLabelDraft);
  const leavePage = useLeaveGuard(form.isDirty);
  const name = t(`wallet.schemes.${scheme}`);

  async function saveLabel(): Promise<void> {
    const submission = form.submit();
    if (!submission) return;
    if (code) await codes.save({ ...code, ...submission.values });
    leavePage();
  }

  const deleteCode = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('wallet.deleteTitle', { scheme: name }),
      message: t('wallet.deleteMessage'),
      label: t('common.delete'),
      variant: 'danger',
    });
    if (!isConfirmed) return;
    await codes.remove(scheme);
    leavePage();
  });

  return (
    <FormPage
      title={t('walletImport.title', { scheme: name })}
      hasProblems={form.hasProblems}
      onSave={saveLabel}
    >
      {code ? (
        <CodeFields code={code} labelField={form.bind('label')} />
      ) : (
        <MissingCode status={status} />
      )}
      <ActionButton
        variant="secondary"
        icon={RefreshCw}
        label={t('wallet.replace')}
        onPress={() => router.replace(`/wallet/${scheme}/new`)}
      />
      <ActionButton
        variant="danger"
        icon={Trash}
        label={t('wallet.delete')}
        onPress={deleteCode.run}
        isBusy={deleteCode.isBusy}
      />
    </FormPage>
  );
}
