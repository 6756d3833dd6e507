import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPeriod, type Period } from '@/core/periods';
import { toMillis } from '@/core/time';
import { formatPeriodName } from '@/i18n/periodNames';
import { Inline } from '@/ui/components/Inline';
import { RoundButton } from '@/ui/components/RoundButton';
import { Typography } from '@/ui/components/Typography';

interface PeriodStepperProps {
  /** Shown before the period's name. */
  label: string;
  period: Period;
  now: number;
  onChange(period: Period): void;
}

export function PeriodStepper({ label, period, now, onChange }: PeriodStepperProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Inline>
      <Inline wrap accessible aria-live="polite" style={styles.label}>
        <Typography color="quiet" maxScale={1.3}>
          {label}
        </Typography>
        <Typography variant="strong" maxScale={1.3} testID="period-name">
          {formatPeriodName(period, now, i18n)}
        </Typography>
      </Inline>
      <RoundButton
        icon={ChevronLeft}
        label={t('shifts.previousPeriod')}
        onPress={() => onChange(getPeriod(period.unit, period.startAt, -1))}
      />
      <RoundButton
        icon={ChevronRight}
        label={t('shifts.nextPeriod')}
        disabled={toMillis(period.endAt) > now}
        onPress={() => onChange(getPeriod(period.unit, period.startAt, 1))}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
