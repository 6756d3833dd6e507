import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookingList } from '@/ui/bookings/list/BookingList';
import { PasteButton } from '@/ui/bookings/PasteButton';
import { ActionButton } from '@/ui/components/ActionButton';
import { Page } from '@/ui/components/Page';
import { useIsLargeText } from '@/ui/theme';

export default function BookingsRoute(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Page
      kind="tab"
      title={t('tabs.bookings')}
      scrolls={false}
      headerAction={<PasteButton isCompact={isLargeText} />}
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
