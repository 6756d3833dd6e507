import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingList } from '@/ui/bookings/list/BookingList';
import { PasteButton } from '@/ui/bookings/PasteButton';
import { ActionButton } from '@/ui/components/ActionButton';
import { Page } from '@/ui/components/Page';

export default function BookingsRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      kind="tab"
      title={t('tabs.bookings')}
      scrolls={false}
      headerAction={<PasteButton />}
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
