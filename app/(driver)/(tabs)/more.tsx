import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import QrCode from 'lucide-react-native/icons/qr-code';
import Settings from 'lucide-react-native/icons/settings';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findDefaultVehicle } from '@/core/vehicles';
import { useRecords } from '@/hooks/useServices';
import { joinParts } from '@/i18n/joinParts';
import { HelpMenu } from '@/ui/account/HelpMenu';
import { useSubscription } from '@/ui/account/useSubscription';
import { CardList } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { Page } from '@/ui/components/Page';
import { UploadIndicator } from '@/ui/sync/UploadIndicator';

export default function MoreRoute(): ReactElement {
  const { t } = useTranslation();
  const displayName = useRecords((state) => state.profile?.displayName);
  const plate = useRecords((state) => findDefaultVehicle(state.vehicles)?.plate);
  const { entitlement } = useSubscription();
  return (
    <Page kind="tab" title={t('tabs.more')}>
      <CardList>
        <MenuItem
          icon={UserRound}
          title={t('more.profile')}
          detail={joinParts([displayName, plate])}
          onPress={() => router.navigate('/profile')}
        />
        <MenuItem
          icon={NotebookText}
          title={t('shifts.title')}
          detail={t('more.shiftsSummary')}
          onPress={() => router.navigate('/shifts')}
        />
        <MenuItem
          icon={QrCode}
          title={t('more.wallet')}
          detail={t('more.walletSummary')}
          onPress={() => router.navigate('/wallet')}
        />
      </CardList>
      <CardList>
        <MenuItem
          icon={Settings}
          title={t('settings.title')}
          detail={t('more.settingsSummary')}
          onPress={() => router.navigate('/settings')}
        />
        <MenuItem
          icon={BadgeCheck}
          title={t('subscription.title')}
          detail={t(`subscription.summaries.${entitlement}`)}
          onPress={() => router.navigate('/settings/subscription')}
        />
      </CardList>
      <HelpMenu />
      <UploadIndicator />
    </Page>
  );
}
