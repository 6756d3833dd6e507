import { CHECKPOINT_KEY } from '@/db/checkpoint';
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
import { createPortScope } from './portScope';
import type { DevicePorts } from './ports';
import { createSync, type Sync } from './sync/sync';

/** Lets the first screen draw before older records are parsed. */
const HISTORY_LOAD_DELAY_MS = 1000;
/** Leaves the thread and the write queue mostly free for the keypad while they are parsed. */
const HISTORY_PAUSE_MS = 50;

interface Features {
  account: AccountServices;
  bookings: BookingServices;
  books: BooksServices;
  fares: FareServices;
  info: InfoServices;
  wallet: WalletServices;
}

/** The services of one signed-in account. */
export interface Driver extends Features {
  records: RecordStore;
  logbook: Logbook;
  sync: Sync;
  close(): Promise<void>;
}

function openAccountStorage(ports: DevicePorts, storeId: string): KeyValueStorage {
  return ports.openStorage(`account-${storeId}`);
}

async function openFeatures(context: DriverContext): Promise<Features> {
  const [account, books, fares, info, wallet] = await Promise.all([
    openAccountServices(context),
    openBooksServices(context),
    openFareServices(context),
    openInfoServices(context),
    openWalletServices(context),
  ]);
  // Last, because stopping this one again would cancel the driver's reminders.
  const bookings = await openBookingServices(context);
  return { account, bookings, books, fares, info, wallet };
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
  const scope = createPortScope(phone.ports);
  const { ports } = scope;
  const context = { ...phone, ports, storeId, accountStorage, records, logbook, backend };

  async function closeContext(): Promise<void> {
    scope.close();
    await records.close();
    await accountStorage.close();
  }

  const features = await openFeatures(context).catch(async (error: unknown) => {
    // The features that did open must not run beside those of the next attempt.
    await closeContext();
    throw error;
  });

  const sync = createSync(context);
  sync.start();
  const pause = (): Promise<void> =>
    new Promise((resolve) => ports.clock.schedule(resolve, HISTORY_PAUSE_MS));
  const cancelHistoryLoad = clock.schedule(
    () => records.prefetchHistory(pause),
    HISTORY_LOAD_DELAY_MS,
  );

  return {
    records,
    logbook,
    sync,
    ...features,
    async close() {
      cancelHistoryLoad();
      sync.stop();
      // One feature's failure must not keep the others running for a signed-out driver.
      await Promise.allSettled(Object.values(features).map((feature) => feature.close()));
      await closeContext();
    },
  };
}

/** Makes the next sync upload and download every record. The driver must be closed first. */
export function resetCheckpoint(ports: DevicePorts, storeId: string): Promise<void> {
  return openAccountStorage(ports, storeId).removeMany([CHECKPOINT_KEY]);
}

/** Removes all that this phone holds for an account. Its driver must be closed first. */
export async function eraseDriverData(ports: DevicePorts, storeId: string): Promise<void> {
  await eraseWallet(ports, storeId);
  await openAccountStorage(ports, storeId).clear();
}
