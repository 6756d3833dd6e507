import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/ui/components/Page';

export default function FaresRoute(): ReactElement {
  const { t } = useTranslation();
  return <Page kind="tab" title={t('tabs.fares')} />;
}
