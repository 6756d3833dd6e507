import type { ReactElement } from 'react';

import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { AdBanner } from '@/ui/account/AdBanner';
import { NextBookingCard } from '@/ui/bookings/NextBooking';
import { Page } from '@/ui/components/Page';
import { GpsTripLink } from '@/ui/fares/gps/GpsTripLink';
import { UploadIndicator } from '@/ui/sync/UploadIndicator';
import { WalletButton } from '@/ui/wallet/WalletButton';

import { ShortcutTiles } from './ShortcutTiles';
import { StartCard } from './StartCard';
import { TodayCard } from './TodayCard';

export function OffShiftHome(): ReactElement {
  const { formatDay } = useFormats();
  const now = useNow();
  return (
    <Page kind="tab" title={formatDay(now)} headerAction={<WalletButton />}>
      <StartCard now={now} />
      <UploadIndicator />
      <GpsTripLink />
      <TodayCard now={now} />
      <NextBookingCard />
      <ShortcutTiles />
      <AdBanner />
    </Page>
  );
}
