import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NO_TOLLS, sumTolls } from '@/core/fares/tolls';
import { isFreeTunnel, quotePrivateCarToll, type TollQuote } from '@/core/info/tolls';
import { formatAmount } from '@/core/money';
import type { Tunnel } from '@/core/tunnels/tunnel';
import { useTunnels } from '@/hooks/useTunnels';
import { FigureLine } from '@/ui/components/FigureLine';
import { Notice } from '@/ui/components/Notice';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { Typography } from '@/ui/components/Typography';

import { DetailLine, ItemCard } from '../list/ItemCard';
import { useInfoFormats } from '../useInfoFormats';
import { useVehicleType } from '../useVehicleType';

const TOLL_CLASSES = ['taxi', 'privateCar'] as const;

const formatDollars = (amountHkd: number): string => `$${formatAmount(amountHkd)}`;

function TaxiToll({ tunnel }: { tunnel: Tunnel }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useInfoFormats();
  const { taxiTollHkd, isHarbourCrossing } = tunnel;
  const total = formatDollars(sumTolls({ ...NO_TOLLS, tunnelIds: [tunnel.id] }, [tunnel]));
  return (
    <ItemCard title={localize(tunnel.name)} figure={formatDollars(taxiTollHkd)}>
      {taxiTollHkd > 0 && (
        <Typography color="quiet">
          {t(
            isHarbourCrossing ? 'tunnelInfo.passengerPaysWithReturn' : 'tunnelInfo.passengerPays',
            { total },
          )}
        </Typography>
      )}
      <DetailLine parts={[localize(tunnel.note)]} />
    </ItemCard>
  );
}

interface PrivateCarTollProps {
  tunnel: Tunnel;
  /** Empty where private cars are not admitted. */
  quotes: TollQuote[];
  now: number;
}

function PrivateCarToll({ tunnel, quotes, now }: PrivateCarTollProps): ReactElement {
  const { t } = useTranslation();
  const { localize, formatComingTime } = useInfoFormats();
  const certainQuote = quotes.find((quote) => quote.assumedDayType === null);
  return (
    <ItemCard
      title={localize(tunnel.name)}
      figure={certainQuote && formatDollars(certainQuote.hkd)}
    >
      {quotes.length === 0 && <Typography color="loss">{t('tunnelInfo.notAdmitted')}</Typography>}
      {quotes.map(({ assumedDayType, hkd, nextChange }) => (
        <View key={String(assumedDayType)}>
          {assumedDayType && (
            <FigureLine
              label={t(`tunnelInfo.dayTypes.${assumedDayType}`)}
              figure={formatDollars(hkd)}
            />
          )}
          <Typography variant={assumedDayType ? 'caption' : 'body'} color="quiet">
            {nextChange
              ? t('tunnelInfo.nextChange', {
                  toll: formatDollars(nextChange.hkd),
                  time: formatComingTime(nextChange.at, now),
                })
              : t('tunnelInfo.flatToll')}
          </Typography>
        </View>
      ))}
      <DetailLine parts={[localize(tunnel.note)]} />
    </ItemCard>
  );
}

/** Every tunnel's toll now, at first for the driver's own vehicle. */
export function Tolls({
  holidayDates,
  now,
}: {
  holidayDates: string[];
  now: number;
}): ReactElement {
  const { t } = useTranslation();
  const { localize } = useInfoFormats();
  const tunnels = useTunnels();
  const [tollClass, setTollClass] = useState<(typeof TOLL_CLASSES)[number]>(
    useVehicleType() === 'privateCar' ? 'privateCar' : 'taxi',
  );

  const freeTunnels = tunnels.filter(isFreeTunnel);
  const rows = tunnels
    .filter((tunnel) => !isFreeTunnel(tunnel))
    .map((tunnel) => {
      const schedule = tollClass === 'privateCar' ? tunnel.privateCarTolls : null;
      return { tunnel, quotes: schedule ? quotePrivateCarToll(schedule, holidayDates, now) : [] };
    });

  return (
    <>
      <SectionHeading>{t('tunnelInfo.tolls')}</SectionHeading>
      <OptionGroup
        hidesLabel
        label={t('tunnelInfo.tollClass')}
        options={TOLL_CLASSES}
        getLabel={(option) => t(`tunnelInfo.tollClasses.${option}`)}
        value={tollClass}
        onChange={setTollClass}
        columnCount={2}
      />
      {rows.some(({ quotes }) => quotes.length > 1) && (
        <Notice message={t('tunnelInfo.holidaysMissing')} />
      )}
      {rows.map(({ tunnel, quotes }) =>
        tollClass === 'taxi' ? (
          <TaxiToll key={tunnel.id} tunnel={tunnel} />
        ) : (
          <PrivateCarToll key={tunnel.id} tunnel={tunnel} quotes={quotes} now={now} />
        ),
      )}
      {tollClass === 'taxi' && <DetailLine parts={[t('tunnelInfo.returnTollRule')]} />}
      {freeTunnels.length > 0 && (
        <ItemCard title={t('tunnelInfo.free')}>
          <DetailLine parts={freeTunnels.map((tunnel) => localize(tunnel.name))} />
        </ItemCard>
      )}
    </>
  );
}
