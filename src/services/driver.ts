import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/db/keyValueStorage';
import { openRecordStore, type RecordStore } from '@/db/recordStore';
import { openLogbook, type Logbook } from '@/repositories/logbook';

import type { Backend } from './backend/backend';
import type { DriverContext, PhoneContext } from './context';
import type { DevicePorts } from './ports';
import { createSync, type Sync } from './sync/sync';

/** Lets the first screen draw before older records are parsed. */
const HISTORY_LOAD_DELAY_MS = 1000;

/** The services of one signed-in account. */
export interface Driver {
  records: RecordStore;
  logbook: Logbook;
  sync: Sync;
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
  const accountStorage = openAccountStorage(phone.ports, storeId);
  const records = await openRecordStore(accountStorage, clock.now);
  const logbook = openLogbook({ records, now: clock.now, uuid });
  const context: DriverContext = { ...phone, storeId, accountStorage, records, logbook, backend };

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
    keypadText: createStore(() => ''),
    async close() {
      cancelHistoryLoad();
      sync.stop();
      await records.close();
    },
  };
}

/** Removes all that this phone holds for an account. Its driver must be closed first. */
export async function eraseDriverData(ports: DevicePorts, storeId: string): Promise<void> {
  await openAccountStorage(ports, storeId).clear();
}
