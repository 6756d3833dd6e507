import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices, useDriver } from '@/hooks/useServices';
import type { DeletionProblem } from '@/services/account/deletion';
import { ActionButton } from '@/ui/components/ActionButton';
import { usePrompts } from '@/ui/components/Prompt';
import { useAction } from '@/ui/interaction/useAction';
import { useIsSettled } from '@/ui/interaction/useIsSettled';

import { FooterProblem } from './FooterProblem';

export function DeletionFooter(): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { account, records } = useDriver();
  const { ask, confirm } = usePrompts();
  const isSettled = useIsSettled();
  const [problem, setProblem] = useState<DeletionProblem | null>(null);

  const deleteAccount = useAction(async () => {
    setProblem(null);
    const { shifts, history } = records.getState();
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { count: history === 'loaded' ? shifts.length : 0 }),
      label: t('deletion.confirm'),
      variant: 'danger',
      dismissLabel: t('deletion.keep'),
    });
    if (!isConfirmed) return;
    const failure = await account.requestDeletion();
    if (failure) return setProblem(failure);
    await session.eraseAccount();
    await ask({ title: t('deletion.doneTitle'), message: t('deletion.doneMessage') });
  });

  return (
    <>
      {problem && <FooterProblem message={t(`deletion.problems.${problem}`)} />}
      {problem === 'signInNeeded' ? (
        <ActionButton label={t('signIn.submit')} onPress={() => session.setSignInDeferred(false)} />
      ) : (
        <ActionButton
          variant="danger"
          icon={Trash}
          label={t('deletion.submit')}
          onPress={deleteAccount.run}
          disabled={deleteAccount.isBusy}
          isBusy={!isSettled}
        />
      )}
    </>
  );
}
