import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Shift } from '@/core/contract/shift';
import { formatHkd } from '@/core/money';
import { sumShifts } from '@/core/shifts/totals';
import { findDefaultVehicle } from '@/core/vehicles';
import { useFormats } from '@/hooks/useFormats';
import { useLogbook, useRecords } from '@/hooks/useServices';
import { ActionButton } from '@/ui/components/ActionButton';
import { Card } from '@/ui/components/Card';
import { Inline } from '@/ui/components/Inline';
import { Tappable } from '@/ui/components/Tappable';
import { Typography } from '@/ui/components/Typography';
import { useAction } from '@/ui/interaction/useAction';
import { gap } from '@/ui/theme';
import { PlateBadge } from '@/ui/vehicles/PlateBadge';

function LastShiftLink({ shift, now }: { shift: Shift; now: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormats();
  const { netHkd, durationMs } = sumShifts([shift], now);
  return (
    <Tappable onPress={() => router.navigate(`/shift/${shift.id}`)}>
      <Inline spread wrap>
        <Typography color="quiet">
          {t('home.lastShift', { duration: formatDuration(durationMs) })}
        </Typography>
        <Typography variant="figureSmall" color={netHkd < 0 ? 'loss' : 'gain'}>
          {t('home.net', { amount: formatHkd(netHkd) })}
        </Typography>
      </Inline>
    </Tappable>
  );
}

export function StartCard({ now }: { now: number }): ReactElement {
  const { t } = useTranslation();
  const logbook = useLogbook();
  const vehicle = useRecords((state) => findDefaultVehicle(state.vehicles));
  const lastShift = useRecords((state) => state.shifts[0]);
  const startShift = useAction(() => logbook.shifts.start());

  return (
    <Card style={[styles.card, lastShift && styles.cardWithLink]}>
      <Inline spread wrap>
        <Typography variant="heading">{t('home.noShift')}</Typography>
        {vehicle ? (
          <Tappable
            aria-label={`${t('shifts.vehicle')} ${vehicle.plate}`}
            onPress={() => router.navigate('/profile')}
          >
            <PlateBadge vehicle={vehicle} />
          </Tappable>
        ) : (
          <ActionButton
            variant="link"
            icon={Plus}
            label={t('vehicles.add')}
            onPress={() => router.navigate('/vehicle/new')}
          />
        )}
      </Inline>
      <ActionButton
        icon={Play}
        label={t('home.start')}
        onPress={startShift.run}
        isBusy={startShift.isBusy}
        style={styles.start}
      />
      {lastShift && <LastShiftLink shift={lastShift} now={now} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: gap.sm, gap: gap.xs },
  cardWithLink: { paddingBottom: gap.xs },
  start: { minHeight: 72 },
});
