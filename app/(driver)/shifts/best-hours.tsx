import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BestHoursReport } from '@/ui/books/BestHoursReport';
import { Page } from '@/ui/components/Page';
import { HistoryGate } from '@/ui/sync/HistoryGate';
import { UploadIndicator } from '@/ui/sync/UploadIndicator';

export default function BestHoursRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('bestHours.title')}>
      <UploadIndicator />
      <HistoryGate>
        <BestHoursReport />
      </HistoryGate>
    </Page>
  );
}
