import { createStore, type StoreApi } from 'zustand/vanilla';

import { createClosableStorage } from '@/db/closableStorage';
import type { KeyValueStorage } from '@/db/keyValueStorage';
import { openRecordStore, type RecordStore } from '@/db/recordStore';
import { openLogbook, type Logbook } from '@/repositories/logbook';

import type { Backend } from './backend/backend';
import type { DriverContext, PhoneContext } from './context';
import { openAccountServices, type AccountServices } from './account';
import { openBookingServices, type BookingServices } from './bookings';
import { openBooksServices, type BooksServices } from './books';
import { openFareServices, type FareServices } from './fares';
import { openInfoServices, type InfoServices } from './info';
import { eraseWallet, openWalletServices, type WalletServices } from './wallet';
import type { DevicePorts } from './ports';
import { createSync, type Sync } from './sync/sync';

/** Lets the first screen draw before older records are parsed. */
const HISTORY_LOAD_DELAY_MS = 1000;

/** The services of one signed-in account. */
export interface Driver {
  records: RecordStore;
  logbook: Logbook;
  sync: Sync;
  account: AccountServices;
  bookings: BookingServices;
  books: BooksServices;
  fares: FareServices;
  info: InfoServices;
  wallet: WalletServices;
  /** The amount typed on Home's keypad and not yet logged. */
  keypadText: StoreApi<string>;
  close(): Promise<void>;
}

function openAccountStorage(ports: DevicePorts, storeId: string): KeyValueStorage {
  return ports.openStorage(`account-${storeId}`);
}

export async function openDriver(
  phone: PhoneContext,
  storeId: string,
  backend: Backend,
): Promise<Driver> {
  const { clock, uuid } = phone.ports;
  const accountStorage = createClosableStorage(openAccountStorage(phone.ports, storeId));
  const records = await openRecordStore(accountStorage, clock.now);
  const logbook = openLogbook({ records, now: clock.now, uuid });
  const context: DriverContext = { ...phone, storeId, accountStorage, records, logbook, backend };

  const [account, bookings, books, fares, info, wallet] = await Promise.all([
    openAccountServices(context),
    openBookingServices(context),
    openBooksServices(context),
    openFareServices(context),
    openInfoServices(context),
    openWalletServices(context),
  ]);
  const features = { account, bookings, books, fares, info, wallet };

  const sync = createSync(context);
  sync.start();
  // A failed load shows as `history: 'failed'`, where the screens offer a retry.
  const cancelHistoryLoad = clock.schedule(
    () => void records.loadHistory().catch(() => undefined),
    HISTORY_LOAD_DELAY_MS,
  );

  return {
    records,
    logbook,
    sync,
    ...features,
    keypadText: createStore(() => ''),
    async close() {
      cancelHistoryLoad();
      sync.stop();
      // One feature's failure must not keep the others running for a signed-out driver.
      await Promise.allSettled(Object.values(features).map((feature) => feature.close()));
      await records.close();
      await accountStorage.close();
    },
  };
}

/** Removes all that this phone holds for an account. Its driver must be closed first. */
export async function eraseDriverData(ports: DevicePorts, storeId: string): Promise<void> {
  await eraseWallet(ports, storeId);
  await openAccountStorage(ports, storeId).clear();
}
