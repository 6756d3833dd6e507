import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePorts } from '@/hooks/useServices';
import { HelpMenu } from '@/ui/account/HelpMenu';
import { ReminderSettings } from '@/ui/bookings/ReminderSettings';
import { Page } from '@/ui/components/Page';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { Typography } from '@/ui/components/Typography';
import { AlertSettings } from '@/ui/info/AlertSettings';
import { AccountSettings } from '@/ui/settings/AccountSettings';
import { AppearanceSettings } from '@/ui/settings/AppearanceSettings';
import { MethodKeySettings } from '@/ui/settings/MethodKeySettings';
import { SpeechSettings } from '@/ui/settings/SpeechSettings';
import { UploadSettings } from '@/ui/settings/UploadSettings';

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = usePorts();
  return (
    <Page title={t('settings.title')}>
      <AppearanceSettings />
      <SectionHeading>{t('settings.sections.fares')}</SectionHeading>
      <MethodKeySettings />
      <SpeechSettings />
      <SectionHeading>{t('settings.sections.notifications')}</SectionHeading>
      <ReminderSettings />
      <AlertSettings />
      <SectionHeading>{t('settings.sections.backup')}</SectionHeading>
      <UploadSettings />
      <SectionHeading>{t('settings.sections.help')}</SectionHeading>
      <HelpMenu />
      <SectionHeading>{t('settings.sections.account')}</SectionHeading>
      <AccountSettings />
      <Typography variant="caption" color="quiet" align="center">
        {t('settings.version', { version: appVersion })}
      </Typography>
    </Page>
  );
}
