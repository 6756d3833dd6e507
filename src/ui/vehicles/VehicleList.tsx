import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DriverType } from '@/core/contract/profile';
import type { Vehicle } from '@/core/contract/vehicle';
import { formatHkd } from '@/core/money';
import { findDefaultVehicle } from '@/core/vehicles';
import { useRecords } from '@/hooks/useServices';
import { joinParts } from '@/i18n/joinParts';
import { ActionButton } from '@/ui/components/ActionButton';
import { CardList } from '@/ui/components/Card';
import { MenuItem } from '@/ui/components/MenuItem';
import { SectionHeading } from '@/ui/components/SectionHeading';
import { Typography } from '@/ui/components/Typography';

/** `driverType` is a prop because Profile setup has not stored it yet. */
export function VehicleList({ driverType }: { driverType: DriverType | undefined }): ReactElement {
  const { t } = useTranslation();
  const vehicles = useRecords((state) => state.vehicles);
  const defaultVehicle = findDefaultVehicle(vehicles);

  function describeVehicle(vehicle: Vehicle): string {
    const facts = [t(`vehicles.types.${vehicle.type}`)];
    if (vehicle.shiftRentHkd)
      facts.push(t('vehicles.rentSummary', { amount: formatHkd(vehicle.shiftRentHkd) }));
    if (vehicle === defaultVehicle) facts.push(t('vehicles.default'));
    return joinParts(facts);
  }

  return (
    <>
      <SectionHeading>{t('vehicles.title')}</SectionHeading>
      {vehicles.length === 0 ? (
        <Typography color="quiet">{t('vehicles.empty')}</Typography>
      ) : (
        <CardList>
          {vehicles.map((vehicle) => (
            <MenuItem
              key={vehicle.id}
              icon={vehicle.type === 'privateCar' ? CarFront : CarTaxiFront}
              title={vehicle.plate}
              detail={describeVehicle(vehicle)}
              onPress={() => router.navigate(`/vehicle/${vehicle.id}/edit`)}
            />
          ))}
        </CardList>
      )}
      <ActionButton
        variant="secondary"
        icon={Plus}
        label={t('vehicles.add')}
        onPress={() => router.navigate({ pathname: '/vehicle/new', params: { driverType } })}
      />
    </>
  );
}
