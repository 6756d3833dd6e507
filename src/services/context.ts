import type { i18n as I18n } from 'i18next';

import type { KeyValueStorage } from '@/db/keyValueStorage';
import type { RecordStore } from '@/db/recordStore';
import type { StoredValue } from '@/db/storedValue';
import type { Logbook } from '@/repositories/logbook';

import type { Backend } from './backend/backend';
import type { DevicePorts } from './ports';
import type { Preferences } from './preferences/preferences';

/** What exists whether or not a driver is signed in. */
export interface PhoneContext {
  ports: DevicePorts;
  /** For data that belongs to no account. */
  phoneStorage: KeyValueStorage;
  preferences: StoredValue<Preferences>;
  i18n: I18n;
}

/** What a service of the signed-in driver is built from. */
export interface DriverContext extends PhoneContext {
  storeId: string;
  /** The account's own database, which is cleared when the account is erased. */
  accountStorage: KeyValueStorage;
  records: RecordStore;
  logbook: Logbook;
  /** Sends this account's token, and handles 401 and 410 for every caller. */
  backend: Backend;
}
