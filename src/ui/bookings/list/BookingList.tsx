import { FlashList } from '@shopify/flash-list';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { buildListRows, type BookingListRow } from '@/core/bookings/listRows';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useServices';
import { BlankSlate } from '@/ui/components/BlankSlate';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { HistoryGate } from '@/ui/sync/HistoryGate';
import { gap } from '@/ui/theme';

import { ReminderNotice } from '../ReminderNotice';
import { useBookingText } from '../useBookingText';
import { PastBookingRow } from './PastBookingRow';
import { UpcomingBookingCard } from './UpcomingBookingCard';

export function BookingList(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatFullDay } = useBookingText(now);
  const bookings = useRecords((state) => state.bookings);
  const rows = useMemo(() => buildListRows(bookings, now), [bookings, now]);
  const hasUpcoming = rows[0]?.type === 'dayHeading';

  function renderRow(row: BookingListRow): ReactElement {
    switch (row.type) {
      case 'dayHeading':
        return <SectionHeading>{formatFullDay(row.at)}</SectionHeading>;
      case 'upcoming':
        return <UpcomingBookingCard booking={row.booking} now={now} />;
      case 'pastHeading':
        return <SectionHeading>{t('bookings.past')}</SectionHeading>;
      case 'past':
        return <PastBookingRow booking={row.booking} now={now} />;
    }
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      // Otherwise a new first booking would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        hasUpcoming ? (
          <ReminderNotice />
        ) : (
          <BlankSlate
            icon={CalendarClock}
            title={t('bookings.noneUpcoming')}
            message={t('bookings.emptyMessage')}
          />
        )
      }
      ListFooterComponent={<HistoryGate />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gap.lg },
  row: { paddingBottom: gap.sm },
});
