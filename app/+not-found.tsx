import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/ui/components/ActionButton';
import { BlankSlate } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';
import { goHome } from '@/ui/shell/goBack';

export default function NotFoundRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page kind="root" footer={<ActionButton label={t('common.goHome')} onPress={goHome} />}>
      <BlankSlate
        icon={Signpost}
        title={t('common.notFoundTitle')}
        message={t('common.notFoundMessage')}
      />
    </Page>
  );
}
