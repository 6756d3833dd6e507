import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '@/hooks/useServices';
import { CardList } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { Page } from '@/ui/components/Page';
import { UploadIndicator } from '@/ui/sync/UploadIndicator';

export default function MoreRoute(): ReactElement {
  const { t } = useTranslation();
  const displayName = useRecords((state) => state.profile?.displayName);
  return (
    <Page kind="tab" title={t('tabs.more')}>
      <CardList>
        <MenuItem
          icon={UserRound}
          title={t('settings.profileAndVehicles')}
          detail={displayName}
          onPress={() => router.navigate('/profile')}
        />
        <MenuItem
          icon={NotebookText}
          title={t('shifts.title')}
          onPress={() => router.navigate('/shifts')}
        />
      </CardList>
      <CardList>
        <MenuItem
          icon={Settings}
          title={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </CardList>
      <UploadIndicator />
    </Page>
  );
}
