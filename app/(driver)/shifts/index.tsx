import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPeriod } from '@/core/periods';
import { toMillis } from '@/core/time';
import { LAUNCH_WINDOW_MS } from '@/db/entries';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { PeriodShifts } from '@/ui/books/PeriodShifts';
import { ActionButton } from '@/ui/components/ActionButton';
import { Inline } from '@/ui/components/Inline';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { Page } from '@/ui/components/Page';
import { RoundButton } from '@/ui/components/RoundButton';
import { Typography } from '@/ui/components/Typography';
import { HistoryGate } from '@/ui/sync/HistoryGate';
import { UnreadableNotice } from '@/ui/sync/UnreadableNotice';
import { UploadIndicator } from '@/ui/sync/UploadIndicator';

const UNITS = ['week', 'month'] as const;

export default function ShiftListRoute(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatMonthDay } = useFormats();
  const now = useNow();
  const [{ unit, offset }, setSelection] = useState<{
    unit: (typeof UNITS)[number];
    offset: number;
  }>({ unit: 'week', offset: 0 });
  const period = getPeriod(unit, now, offset);
  const Gate = toMillis(period.startAt) > now - LAUNCH_WINDOW_MS ? Fragment : HistoryGate;

  return (
    <Page
      title={t('shifts.title')}
      footer={
        <ActionButton
          icon={Plus}
          label={t('shifts.addPast')}
          onPress={() => router.navigate('/shift/new')}
        />
      }
    >
      <OptionGroup
        label={t('shifts.title')}
        hidesLabel
        options={UNITS}
        getLabel={(option) => t(`shifts.${option}`)}
        value={unit}
        onChange={(option) => setSelection({ unit: option, offset: 0 })}
      />
      <Inline spread>
        <RoundButton
          icon={ChevronLeft}
          label={t('shifts.previousPeriod')}
          onPress={() => setSelection({ unit, offset: offset - 1 })}
        />
        <Typography variant="strong" align="center">
          {unit === 'month'
            ? formatMonth(period.startAt)
            : `${formatMonthDay(period.startAt)} – ${formatMonthDay(toMillis(period.endAt) - 1)}`}
        </Typography>
        <RoundButton
          icon={ChevronRight}
          label={t('shifts.nextPeriod')}
          disabled={offset >= 0}
          onPress={() => setSelection({ unit, offset: offset + 1 })}
        />
      </Inline>
      <UploadIndicator />
      <UnreadableNotice />
      <Gate>
        <PeriodShifts period={period} now={now} />
      </Gate>
    </Page>
  );
}
