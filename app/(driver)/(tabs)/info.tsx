import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDriver } from '@/hooks/useServices';
import { Columns } from '@/ui/components/Columns';
import { Page } from '@/ui/components/Page';
import { EventCard, FacilityCard, FleetCard, LpgCard } from '@/ui/info/hub/dailyCards';
import { BorderCard, FlightCard, TrafficCard, TunnelCard } from '@/ui/info/hub/liveCards';
import { RecentAlerts } from '@/ui/info/hub/RecentAlerts';
import { useRefreshControls } from '@/ui/info/useRefreshControls';
import { gap } from '@/ui/theme';

export default function InfoRoute(): ReactElement {
  const { t } = useTranslation();
  const { refreshControl, refreshButton } = useRefreshControls(useDriver().info.refreshAll);
  return (
    <Page
      kind="tab"
      title={t('tabs.info')}
      headerAction={refreshButton}
      refreshControl={refreshControl}
    >
      <View style={{ gap: gap.sm }}>
        <RecentAlerts />
        <TrafficCard />
        <FlightCard />
        <Columns>
          <TunnelCard />
          <LpgCard />
        </Columns>
        <Columns>
          <FacilityCard kind="toilet" />
          <FacilityCard kind="stand" />
        </Columns>
        <Columns>
          <BorderCard />
          <EventCard />
        </Columns>
        <FleetCard />
      </View>
    </Page>
  );
}
