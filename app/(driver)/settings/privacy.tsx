import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivacyStatement } from '@/ui/account/PrivacyStatement';
import { ExportEverythingButton } from '@/ui/books/ExportEverythingButton';
import { Page } from '@/ui/components/Page';
import { DeleteAccountButton } from '@/ui/settings/AccountSettings';

export default function PrivacyRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('privacy.title')}>
      <PrivacyStatement />
      <ExportEverythingButton />
      <DeleteAccountButton />
    </Page>
  );
}
