import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDriver, usePorts } from '@/hooks/useServices';
import { SubscriptionOffer } from '@/ui/account/SubscriptionOffer';
import { ActiveSubscriptionCard, UnconfirmedNotice } from '@/ui/account/SubscriptionStatus';
import { useSubscription } from '@/ui/account/useSubscription';
import { BlankSlate } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';

export default function SubscriptionRoute(): ReactElement {
  const { t } = useTranslation();
  const { billing } = usePorts();
  const { subscription } = useDriver().account;
  const isSubscribed = useSubscription().entitlement === 'active';
  useEffect(() => void subscription.checkNow(), [subscription]);

  if (billing && !isSubscribed) return <SubscriptionOffer billing={billing} />;
  return (
    <Page title={t('subscription.title')}>
      <UnconfirmedNotice />
      {isSubscribed ? (
        <ActiveSubscriptionCard />
      ) : (
        <BlankSlate
          icon={Info}
          title={t('subscription.unavailableTitle')}
          message={t('subscription.unavailableMessage')}
        />
      )}
    </Page>
  );
}
