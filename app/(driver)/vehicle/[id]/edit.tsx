import { useLocalSearchParams } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '@/hooks/useServices';
import { BlankSlate } from '@/ui/components/BlankSlate';
import { Page } from '@/ui/components/Page';
import { VehicleEditor } from '@/ui/vehicles/VehicleEditor';

export default function EditVehicleRoute(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const vehicle = useRecords((state) => state.vehicles.find((candidate) => candidate.id === id));
  if (vehicle) return <VehicleEditor vehicle={vehicle} />;
  return (
    <Page kind="modal" title={t('vehicles.editTitle')}>
      <BlankSlate icon={CarFront} message={t('vehicles.missing')} />
    </Page>
  );
}
