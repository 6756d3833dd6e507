import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { BookingList } from '@/ui/bookings/list/BookingList';
import { PasteButton } from '@/ui/bookings/PasteButton';
import { ActionButton } from '@/ui/components/ActionButton';
import { Page } from '@/ui/components/Page';

const MIN_FULL_LABEL_WIDTH = 360;

export default function BookingsRoute(): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <Page
      kind="tab"
      title={t('tabs.bookings')}
      scrolls={false}
      headerAction={<PasteButton isCompact={width < MIN_FULL_LABEL_WIDTH} />}
      footer={
        <ActionButton
          icon={Plus}
          label={t('bookings.add')}
          onPress={() => router.navigate('/booking/new')}
        />
      }
    >
      <BookingList />
    </Page>
  );
}
