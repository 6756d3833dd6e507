import type { ReactElement } from 'react';

import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { AdBanner } from '@/ui/account/AdBanner';
import { NextBookingCard } from '@/ui/bookings/NextBooking';
import { Page } from '@/ui/components/Page';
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
      <TodayCard now={now} />
      <NextBookingCard />
      <ShortcutTiles />
      <AdBanner />
    </Page>
  );
}
