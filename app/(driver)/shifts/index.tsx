import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getWorkingDayTime } from '@/core/books/overview';
import { getPeriod } from '@/core/periods';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useServices';
import { ShiftList } from '@/ui/books/ShiftList';
import { ActionButton } from '@/ui/components/ActionButton';
import { Page } from '@/ui/components/Page';
import { RoundButton } from '@/ui/components/RoundButton';
import { useIsLargeText } from '@/ui/theme';

export default function ShiftListRoute(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const workingDayTime = useRecords((state) => getWorkingDayTime(state.openShift, now));
  const [period, setPeriod] = useState(() => getPeriod('week', workingDayTime));
  const { unit, startAt } = period;
  // Under large text the header and footer would each wrap, and leave little room for the list.
  const isLargeText = useIsLargeText();
  const exportProps = {
    icon: Share,
    label: t('exporting.title'),
    onPress: () => router.navigate({ pathname: '/shifts/export', params: { unit, startAt } }),
  };

  return (
    <Page
      title={t('shifts.title')}
      scrolls={false}
      headerAction={
        isLargeText ? (
          <RoundButton {...exportProps} />
        ) : (
          <ActionButton variant="pill" {...exportProps} />
        )
      }
      footer={
        <ActionButton
          icon={isLargeText ? undefined : Plus}
          label={t('shifts.addPast')}
          onPress={() => router.navigate('/shift/new')}
        />
      }
    >
      <ShiftList
        period={period}
        now={now}
        workingDayTime={workingDayTime}
        onChangePeriod={setPeriod}
      />
    </Page>
  );
}
