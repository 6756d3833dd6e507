import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@/core/phone';
import { useRecords } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { FigureLine } from '@/ui/components/FigureLine';
import { Page } from '@/ui/components/Page';
import { Typography } from '@/ui/components/Typography';
import { VehicleList } from '@/ui/vehicles/VehicleList';

export default function ProfileRoute(): ReactElement {
  const { t } = useTranslation();
  const profile = useRecords((state) => state.profile);
  return (
    <Page title={t('profile.title')}>
      {profile && (
        <Card>
          <Typography variant="heading">{profile.displayName}</Typography>
          <Typography color="quiet">{t(`profile.driverTitles.${profile.driverType}`)}</Typography>
          {profile.licenceLast4 ? (
            <FigureLine label={t('profile.licenceLast4')} figure={profile.licenceLast4} />
          ) : null}
          {profile.phone ? (
            <FigureLine label={t('profile.phone')} figure={formatPhone(profile.phone)} />
          ) : null}
          <ActionButton
            variant="secondary"
            icon={Pencil}
            label={t('profile.editTitle')}
            onPress={() => router.navigate('/profile/edit')}
          />
        </Card>
      )}
      <VehicleList driverType={profile?.driverType} />
    </Page>
  );
}
