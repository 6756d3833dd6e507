import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useDriver } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { BlankSlate } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';
import { useIsSettled } from '@/ui/interaction/useIsSettled';
import { goBack } from '@/ui/shell/goBack';

export function FeedbackReceipt(): ReactElement {
  const { t } = useTranslation();
  const isSent = useStore(useDriver().account.feedback, (queue) => queue.length === 0);
  const isSettled = useIsSettled();
  return (
    <Page
      kind="modal"
      title={t('feedback.title')}
      footer={<ActionButton label={t('common.done')} onPress={goBack} isBusy={!isSettled} />}
    >
      <BlankSlate
        icon={isSent ? CircleCheck : CloudUpload}
        title={t('feedback.thanks')}
        message={t(isSent ? 'feedback.sent' : 'feedback.saved')}
      />
    </Page>
  );
}
