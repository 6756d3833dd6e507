import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Extras } from '@/core/fares/estimate';
import { formatClockTime } from '@/core/time';
import { ZERO_TOTALS } from '@/core/trip/tracker';
import { changeExtras } from '@/core/trip/trip';
import { useFormats } from '@/hooks/useFormats';
import { useNow } from '@/hooks/useNow';
import { useDriver } from '@/hooks/useServices';
import { useTunnels } from '@/hooks/useTunnels';
import { Notice } from '@/ui/components/Notice';
import { TextScaleLimit } from '@/ui/components/TextScaleLimit';

import { Breakdown } from '../Breakdown';
import { ExtrasFields } from '../ExtrasFields';
import { PassengerButton } from '../PassengerButton';
import { TaxiTypePicker } from '../TaxiTypePicker';
import { useFareTable, type TaxiTypeChoice } from '../useFareTable';
import { BackgroundOffer, LocationBanner } from './AccessNotices';
import { Readout, SignalStatus } from './Readout';
import { TollOffers } from './TollOffers';
import { useGpsTrip, type PricedTrip } from './useGpsTrip';

function IdleTool({ taxiType }: { taxiType: TaxiTypeChoice }): ReactElement {
  const table = useFareTable(taxiType.value, useNow());
  return (
    <>
      <TaxiTypePicker {...taxiType} />
      <Readout taxiType={taxiType.value} amountHkd={table.flagFallHkd} totals={ZERO_TOTALS} />
      <BackgroundOffer />
    </>
  );
}

function TripDetails({ trip }: { trip: PricedTrip }): ReactElement {
  const { t } = useTranslation();
  const { formatMonthDay } = useFormats();
  const { gpsTrip } = useDriver().fares;
  const { phase, estimate, startedAt, pauseCause } = trip;
  const tunnels = useTunnels();
  const setExtras = (extras: Extras): void =>
    gpsTrip.edit(changeExtras(trip, extras, estimate.table, tunnels));
  return (
    <>
      {phase === 'interrupted' && (
        <Notice
          message={t('gps.interrupted', {
            time: `${formatMonthDay(startedAt)} ${formatClockTime(startedAt)}`,
          })}
        />
      )}
      {/* These change what is owed. Below the readout, a small screen would hide them. */}
      <TextScaleLimit>
        <TollOffers trip={trip} onChangeExtras={setExtras} />
      </TextScaleLimit>
      {pauseCause && <Notice message={t(`gps.pauses.${pauseCause}`)} />}
      <Readout taxiType={trip.taxiType} amountHkd={estimate.totalHkd} totals={trip.totals}>
        {phase === 'running' && <SignalStatus />}
      </Readout>
      {phase === 'running' && pauseCause === 'background' && <BackgroundOffer />}
      <ExtrasFields value={trip.extras} onChange={setExtras} />
      <Breakdown table={estimate.table} estimate={estimate} />
      <TaxiTypePicker value={trip.taxiType} onChange={(taxiType) => gpsTrip.edit({ taxiType })} />
    </>
  );
}

export function GpsTool({ taxiType }: { taxiType: TaxiTypeChoice }): ReactElement {
  const trip = useGpsTrip();
  return (
    <>
      <LocationBanner />
      {trip ? <TripDetails trip={trip} /> : <IdleTool taxiType={taxiType} />}
    </>
  );
}

export function GpsPassengerButton(): ReactElement | null {
  const trip = useGpsTrip();
  return trip && <PassengerButton estimate={trip.estimate} />;
}
