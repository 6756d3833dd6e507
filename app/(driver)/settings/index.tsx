import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/ui/components/Page';
import { AppearanceSettings } from '@/ui/settings/AppearanceSettings';
import { SignOutButton } from '@/ui/settings/SignOutButton';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.title')}>
      <AppearanceSettings />
      <SignOutButton />
    </Page>
  );
}
