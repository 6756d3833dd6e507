import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TAXI_TYPES } from '@/core/contract/vehicle';
import { admitsTaxi } from '@/core/info/places';
import { useInfo } from '@/hooks/useInfo';
import { OptionGroup } from '@/ui/components/OptionGroup';
import { FilterChip } from '@/ui/info/list/FilterChip';
import { FacilityListPage } from '@/ui/info/places/FacilityListPage';
import { useVehicleType } from '@/ui/info/useVehicleType';

export default function StandsRoute(): ReactElement {
  const { t } = useTranslation();
  const info = useInfo('stand');
  const vehicleType = useVehicleType();
  const [taxiType, setTaxiType] = useState(vehicleType === 'privateCar' ? null : vehicleType);
  const [isCrossHarbourOnly, setIsCrossHarbourOnly] = useState(false);

  const stands = useMemo(
    () =>
      info.items
        .filter((stand) => taxiType === null || admitsTaxi(stand, taxiType))
        .filter((stand) => !isCrossHarbourOnly || stand.isCrossHarbour),
    [info.items, taxiType, isCrossHarbourOnly],
  );

  return (
    <FacilityListPage
      info={info}
      facilities={stands}
      filter={
        <OptionGroup
          hidesLabel
          label={t('places.taxiType')}
          options={[null, ...TAXI_TYPES]}
          getLabel={(option) => t(`places.taxiTypes.${option ?? 'all'}`)}
          value={taxiType}
          onChange={setTaxiType}
        />
      }
      chip={
        <FilterChip
          label={t('places.crossHarbour')}
          value={isCrossHarbourOnly}
          onChange={setIsCrossHarbourOnly}
        />
      }
    />
  );
}
