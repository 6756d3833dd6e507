import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PrivacyStatement } from '@/ui/account/PrivacyStatement';
import { Page } from '@/ui/components/Page';

/** Open without an account, so that a driver can read it before giving an address. */
export default function PublicPrivacyRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('privacy.title')}>
      <PrivacyStatement />
    </Page>
  );
}
