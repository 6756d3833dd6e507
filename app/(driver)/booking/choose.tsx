import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectUpcoming } from '@/core/bookings/schedule';
import { formatRoute } from '@/core/bookings/text';
import { formatHkd } from '@/core/money';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useServices';
import { joinParts } from '@/i18n/joinParts';
import type { PrefillParams } from '@/ui/bookings/form/usePrefill';
import { useBookingText } from '@/ui/bookings/useBookingText';
import { ActionButton } from '@/ui/components/ActionButton';
import { CardList } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { Page } from '@/ui/components/Page';
import { gap } from '@/ui/theme';

/** Asks which booking gets the ride-hail calculator's price. */
export default function ChooseBookingRoute(): ReactElement {
  const { t } = useTranslation();
  const price = useLocalSearchParams<PrefillParams>();
  const now = useNow();
  const { formatDayAndTime } = useBookingText(now);
  const bookings = useRecords((state) => state.bookings);
  return (
    <Page
      title={t('bookings.chooseTitle')}
      scrolls={false}
      footer={
        <ActionButton
          icon={Plus}
          label={t('bookings.newBooking')}
          onPress={() => router.replace({ pathname: '/booking/new', params: price })}
        />
      }
    >
      <FlashList
        data={selectUpcoming(bookings, now)}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingHorizontal: gap.lg }}
        renderItem={({ item }) => (
          <View style={{ paddingBottom: gap.sm }}>
            <CardList>
              <MenuItem
                title={joinParts([formatDayAndTime(item.pickupAt), item.passengerName])}
                detail={joinParts([
                  formatRoute(item),
                  item.priceHkd !== null && formatHkd(item.priceHkd),
                ])}
                onPress={() =>
                  router.replace({
                    pathname: '/booking/[id]/edit',
                    params: { ...price, id: item.id },
                  })
                }
              />
            </CardList>
          </View>
        )}
      />
    </Page>
  );
}
