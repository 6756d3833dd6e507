import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionFooter } from '@/ui/account/DeletionFooter';
import { DeletionSummary } from '@/ui/account/DeletionSummary';
import { Page } from '@/ui/components/Page';
import { HistoryGate } from '@/ui/sync/HistoryGate';

export default function DeleteAccountRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('deletion.title')} footer={<DeletionFooter />}>
      <HistoryGate>
        <DeletionSummary />
      </HistoryGate>
    </Page>
  );
}
