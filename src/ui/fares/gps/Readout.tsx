import Signal from 'lucide-react-native/icons/signal';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import Satellite from 'lucide-react-native/icons/satellite';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { TaxiType } from '@/core/contract/vehicle';
import { SECOND_MS } from '@/core/time';
import { rateSignal } from '@/core/trip/signal';
import type { TripTotals } from '@/core/trip/tracker';
import { useNow } from '@/hooks/useNow';
import { useDriver } from '@/hooks/useServices';
import { Card } from '@/ui/components/Card';
import { Glyph } from '@/ui/components/Glyph';
import { Inline } from '@/ui/components/Inline';
import { MoneyFigure } from '@/ui/components/MoneyFigure';
import { Typography } from '@/ui/components/Typography';
import { gap } from '@/ui/theme';

const SIGNAL_ICONS = { searching: Satellite, good: Signal, weak: SignalMedium, lost: Satellite };

function formatKm(distanceM: number): string {
  return (distanceM / 1000).toFixed(1);
}

function formatMinutesAndSeconds(totalS: number): string {
  return `${Math.floor(totalS / 60)}:${String(totalS % 60).padStart(2, '0')}`;
}

export function SignalStatus(): ReactElement {
  const { t } = useTranslation();
  const lastFix = useStore(useDriver().fares.gpsTrip, (state) => state.lastFix);
  const quality = rateSignal(lastFix, useNow(SECOND_MS));
  const color = quality === 'good' ? 'gain' : 'caution';
  return (
    <Inline>
      <Glyph icon={SIGNAL_ICONS[quality]} color={color} size={18} />
      <Typography variant="captionStrong" color={color} maxScale={1.4} aria-live="polite">
        {t(`gps.signal.${quality}`)}
      </Typography>
    </Inline>
  );
}

function Gauge(props: {
  label: string;
  figure: string;
  unit?: string;
  testID: string;
}): ReactElement {
  return (
    <Card accessible style={styles.gauge}>
      <Typography color="quiet" maxScale={1.4}>
        {props.label}
      </Typography>
      <Typography variant="figureKey" testID={props.testID}>
        {props.figure}
        {props.unit ? (
          <Typography
            variant="figureSmall"
            color="quiet"
            maxScale={1.1}
          >{` ${props.unit}`}</Typography>
        ) : null}
      </Typography>
    </Card>
  );
}

interface ReadoutProps {
  taxiType: TaxiType;
  amountHkd: number;
  totals: TripTotals;
}

/** The estimate, the distance and the waiting time. `children` go above the estimate. */
export function Readout({
  taxiType,
  amountHkd,
  totals,
  children,
}: PropsWithChildren<ReadoutProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.estimate}>
        {children}
        <Typography color="quiet" align="center" maxScale={1.4}>
          {t('gps.estimateFor', { taxiType: t(`vehicles.types.${taxiType}`) })}
        </Typography>
        <MoneyFigure amountHkd={amountHkd} isHero fixedDecimal testID="gps-estimate" />
        <Typography variant="caption" color="quiet" align="center" maxScale={1.4}>
          {t('fares.disclaimer')}
        </Typography>
      </Card>
      <Inline>
        <Gauge
          label={t('fares.distance')}
          figure={formatKm(totals.distanceM)}
          unit={t('fares.km')}
          testID="gps-distance"
        />
        <Gauge
          label={t('fares.waiting')}
          figure={formatMinutesAndSeconds(totals.waitingS)}
          testID="gps-waiting"
        />
      </Inline>
      {totals.estimatedM > 0 && (
        <Typography variant="caption" color="caution" align="center">
          {t('gps.estimatedPart', { km: formatKm(totals.estimatedM) })}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  estimate: { alignItems: 'center', gap: 2 },
  gauge: { flex: 1, alignSelf: 'stretch', alignItems: 'center', gap: 0, padding: gap.sm },
});
