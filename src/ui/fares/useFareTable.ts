import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import type { FareTable } from '@/core/contract/fareTable';
import type { TaxiType } from '@/core/contract/vehicle';
import { selectFareTable } from '@/core/fares/fareTables';
import { MINUTE_MS, type Time } from '@/core/time';
import { findDefaultVehicle } from '@/core/vehicles';
import { useDriver, useRecords } from '@/hooks/useServices';

export interface TaxiTypeChoice {
  value: TaxiType;
  onChange(taxiType: TaxiType): void;
}

export function useFareTable(taxiType: TaxiType, time: Time): FareTable {
  return selectFareTable(useStore(useDriver().fares.tables), taxiType, time);
}

export function useFareTableRefresh(): void {
  const { tables } = useDriver().fares;
  useFocusEffect(useCallback(() => void tables.refresh(MINUTE_MS), [tables]));
}

/** Follows the default vehicle until the driver picks a type. */
export function useTaxiTypeChoice(): TaxiTypeChoice {
  const vehicleType = useRecords((state) => findDefaultVehicle(state.vehicles)?.type);
  const [chosenType, setChosenType] = useState<TaxiType>();
  const defaultType = vehicleType && vehicleType !== 'privateCar' ? vehicleType : 'urbanTaxi';
  return { value: chosenType ?? defaultType, onChange: setChosenType };
}
