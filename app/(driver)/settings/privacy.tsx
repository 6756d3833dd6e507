import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COLLECTED_DATA, type DataCategory } from '@/core/account/collectedData';
import { PrivacyTopics } from '@/ui/account/PrivacyTopics';
import { ExportEverythingButton } from '@/ui/books/ExportEverythingButton';
import { Page } from '@/ui/components/Page';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { Typography } from '@/ui/components/Typography';
import { DeleteAccountButton } from '@/ui/settings/AccountSettings';

function listCategories({ isLinked }: { isLinked: boolean }): DataCategory[] {
  return COLLECTED_DATA.filter((data) => data.isLinked === isLinked).map((data) => data.category);
}

export default function PrivacyRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('privacy.title')}>
      <Typography>{t('privacy.intro')}</Typography>
      <PrivacyTopics heading={t('privacy.linked')} topics={listCategories({ isLinked: true })} />
      <PrivacyTopics heading={t('privacy.unlinked')} topics={listCategories({ isLinked: false })} />
      <PrivacyTopics heading={t('privacy.local')} topics={['qrCodes', 'photos', 'routes']} />
      <SectionHeading>{t('privacy.control')}</SectionHeading>
      <Typography>{t('privacy.controlMessage')}</Typography>
      <ExportEverythingButton />
      <DeleteAccountButton />
    </Page>
  );
}
