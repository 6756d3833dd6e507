import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BestHoursReport } from '@/ui/books/BestHoursReport';
import { Page } from '@/ui/components/Page';
import { UploadIndicator } from '@/ui/sync/UploadIndicator';

export default function BestHoursRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('bestHours.title')}>
      <UploadIndicator />
      <BestHoursReport />
    </Page>
  );
}
