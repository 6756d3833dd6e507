import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriver } from '@/hooks/useServices';

import { ExportButton } from './ExportButton';

export function ExportEverythingButton(): ReactElement {
  const { t } = useTranslation();
  const { books } = useDriver();
  return (
    <ExportButton
      variant="secondary"
      label={t('exporting.everything')}
      onExport={books.shareArchive}
    />
  );
}
