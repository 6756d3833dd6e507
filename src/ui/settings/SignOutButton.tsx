import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices, useDriver } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { usePrompts } from '@/ui/components/Prompt';
import { useAction } from '@/ui/interaction/useAction';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { session } = useAppServices();
  const { records, account } = useDriver();
  const { ask, confirm } = usePrompts();

  async function confirmErasingUnsent(): Promise<boolean> {
    await records.loadHistory();
    const count = records.getState().unsentEntries.length + account.feedback.getState().length;
    if (count === 0) return true;
    return confirm({
      title: t('upload.unsent', { count }),
      message: t('settings.eraseUnsentMessage'),
      label: t('settings.eraseUnsentConfirm'),
      variant: 'danger',
    });
  }

  const signOut = useAction(async () => {
    const answer = await ask({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      choices: [
        { answer: 'keep', label: t('settings.signOutKeep') },
        { answer: 'erase', label: t('settings.signOutErase'), variant: 'danger' },
      ],
    });
    if (answer === null || (answer === 'erase' && !(await confirmErasingUnsent()))) return;
    await session.signOut({ eraseRecords: answer === 'erase' });
  });

  return (
    <ActionButton
      variant="secondary"
      icon={LogOut}
      label={t('settings.signOut')}
      onPress={signOut.run}
      isBusy={signOut.isBusy}
    />
  );
}
