import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDistanceM, sortPlaces } from '@/core/info/places';
import { sortByKeys } from '@/core/info/sorting';
import { formatIsoDate } from '@/core/time';
import { useFormats } from '@/hooks/useFormats';
import { useInfo } from '@/hooks/useInfo';
import { usePosition } from '@/hooks/usePosition';
import { Notice } from '@/ui/components/Notice';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { TextScaleLimit } from '@/ui/components/TextScaleLimit';
import { DetailLine, ItemCard } from '@/ui/info/list/ItemCard';
import { LocationPrompt } from '@/ui/info/places/LocationPrompt';
import { PlaceListPage } from '@/ui/info/places/PlaceListPage';
import { useInfoFormats } from '@/ui/info/useInfoFormats';

const SORT_ORDERS = ['price', 'distance'] as const;

export default function LpgRoute(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormats();
  const { localize, formatDistance } = useInfoFormats();
  const info = useInfo('lpg');
  const { position } = usePosition();
  const [order, setOrder] = useState<(typeof SORT_ORDERS)[number]>('price');

  const byPrice = sortByKeys(info.items, (station) => [station.priceHkd]);
  const hasOtherMonth = info.items.some(
    ({ priceMonth }) => priceMonth !== null && !formatIsoDate(info.now).startsWith(priceMonth),
  );

  return (
    <PlaceListPage
      info={info}
      items={order === 'distance' && position ? sortPlaces(byPrice, position) : byPrice}
      getHeading={({ priceMonth }) =>
        priceMonth ? t('lpg.pricesOfMonth', { month: formatMonth(priceMonth) }) : t('lpg.prices')
      }
      renderItem={(station) => {
        const distanceM = getDistanceM(station, position);
        return (
          <ItemCard title={localize(station.title)} figure={`$${station.priceHkd.toFixed(2)}`}>
            <DetailLine
              parts={[
                distanceM !== null && formatDistance(distanceM),
                station.brand,
                localize(station.body),
              ]}
            />
          </ItemCard>
        );
      }}
      header={
        <>
          <OptionGroup
            hidesLabel
            label={t('lpg.order')}
            options={SORT_ORDERS}
            getLabel={(option) => t(`lpg.orders.${option}`)}
            value={order}
            onChange={setOrder}
          />
          {order === 'distance' && <LocationPrompt />}
          {hasOtherMonth && (
            <TextScaleLimit maxScale={1.3}>
              <Notice message={t('lpg.otherMonth')} />
            </TextScaleLimit>
          )}
        </>
      }
    />
  );
}
