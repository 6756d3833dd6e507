import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useInfo } from '@/hooks/useInfo';
import { Notice } from '@/ui/components/Notice';
import { Page } from '@/ui/components/Page';
import { ListPreamble, SourceCredits } from '@/ui/info/list/listNotes';
import { HarbourTimes, OtherJourneyTimes } from '@/ui/info/tunnels/JourneyTimes';
import { Tolls } from '@/ui/info/tunnels/Tolls';
import { useRefreshControls } from '@/ui/info/useRefreshControls';
import { gap } from '@/ui/theme';

export default function TunnelsRoute(): ReactElement {
  const { t } = useTranslation();
  const info = useInfo('tunnel');
  const holidays = useInfo('holiday');
  const { refreshControl, refreshButton } = useRefreshControls(() =>
    Promise.all([info.refresh(), holidays.refresh()]),
  );
  return (
    <Page
      title={t('info.kinds.tunnel')}

      refreshControl={refreshControl}
    >
      <View style={{ gap: gap.sm }}>
        <ListPreamble info={info} refreshButton={refreshButton} />
        {info.status === 'failed' && <Notice message={t('tunnelInfo.loadFailed')} />}
        <HarbourTimes items={info.items} now={info.now} />
        <Tolls holidayDates={holidays.items.map(({ date }) => date)} now={info.now} />
        <OtherJourneyTimes items={info.items} />
        <SourceCredits credits={[...info.credits, ...holidays.credits]} />
      </View>
    </Page>
  );
}
