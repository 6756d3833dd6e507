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

export default function ShiftListRoute(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const workingDayTime = useRecords((state) => getWorkingDayTime(state.openShift, now));
  const [period, setPeriod] = useState(() => getPeriod('week', workingDayTime));
  const { unit, startAt } = period;

  return (
    <Page
      title={t('shifts.title')}
      scrolls={false}
      headerAction={
        <ActionButton
          variant="pill"
          icon={Share}
          label={t('exporting.title')}
          onPress={() => router.navigate({ pathname: '/shifts/export', params: { unit, startAt } })}
        />
      }
      footer={
        <ActionButton
          icon={Plus}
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
