import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrompts } from '@/ui/components/Prompt';
import { goBack } from '@/ui/shell/goBack';

/** Asks before a form with unsaved input is left. The returned function leaves without asking. */
export function useLeaveGuard(isDirty: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const { confirm } = usePrompts();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(isDirty && !isLeaving, async ({ repeat }) => {
    const shouldDiscard = await confirm({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      label: t('common.discard'),
      variant: 'danger',
      dismissLabel: t('common.keepEditing'),
    });
    if (!shouldDiscard) return;
    setIsLeaving(true);
    repeat();
  });

  return (navigate = goBack) => {
    setIsLeaving(true);
    disablePrevention();
    navigate();
  };
}
