import { BLANK_RATES, rideHailRatesSchema, type RideHailRates } from '@/core/fares/rideHail';
import { openStoredValue, type StoredValue } from '@/db/storedValue';

import type { DriverContext } from '../context';
import { openFareTableCache, type FareTableCache } from './fareTables';
import { openGpsTrip, type GpsTrip } from './gpsTrip';
import { openKeypadText, type KeypadText } from './keypadText';
import { createLocationAccess, type LocationAccess } from './locationAccess';

export interface FareServices {
  tables: FareTableCache;
  rideHailRates: StoredValue<RideHailRates>;
  locationAccess: LocationAccess;
  gpsTrip: GpsTrip;
  keypadText: KeypadText;
  close(): Promise<void>;
}

export async function openFareServices(context: DriverContext): Promise<FareServices> {
  const locationAccess = createLocationAccess(context.ports);
  const [tables, rideHailRates, gpsTrip, keypadText] = await Promise.all([
    openFareTableCache(context),
    openStoredValue(context.accountStorage, 'rideHailRates', rideHailRatesSchema, BLANK_RATES),
    openGpsTrip(context, locationAccess),
    openKeypadText(context),
  ]);
  return {
    tables,
    rideHailRates,
    locationAccess,
    gpsTrip,
    keypadText,
    async close() {
      tables.close();
      keypadText.close();
      await gpsTrip.close();
    },
  };
}
