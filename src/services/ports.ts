import type { AxiosInstance } from 'axios';
import type { ComponentType, ReactNode } from 'react';

import type { Locale } from '@/core/contract/profile';
import type { Instant } from '@/core/time';
import type { KeyValueStorage } from '@/db/keyValueStorage';

import type { AccountPorts } from './account/ports';
import type { BookingPorts } from './bookings/ports';
import type { BooksPorts } from './books/ports';
import type { FarePorts } from './fares/ports';
import type { InfoPorts } from './info/ports';
import type { WalletPorts } from './wallet/ports';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Runs `task` once after `delayMs`, unless the returned function is called first. */
  schedule(task: () => void, delayMs: number): Unsubscribe;
}

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Network {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

interface AppLifecycle {
  isActive(): boolean;
  /** Also true while iOS makes the app inactive under Control Centre or a system prompt. */
  isOnScreen(): boolean;
  /** Calls `listener` when either of the two changes. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

interface Haptics {
  signalKeyPress(): void;
  signalSuccess(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Instant;
  label: string;
  doneLabel: string;
  locale: Locale;
  colors: { scheme: 'light' | 'dark'; card: string; link: string; backdrop: string };
  /** Gets Hong Kong's `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  onPick(text: string): void;
  /** The control that opens the picker. */
  children: ReactNode;
}

/** Everything that the app needs from the phone. An entry point hands these to `launch`. */
export interface DevicePorts
  extends AccountPorts, BookingPorts, BooksPorts, FarePorts, InfoPorts, WalletPorts {
  clock: Clock;
  uuid(): string;
  /** A number in [0, 1), for retry jitter. */
  random(): number;
  openStorage(name: string): KeyValueStorage;
  secrets: SecretStore;
  /** A client whose `baseURL` is the backend. */
  http: AxiosInstance;
  network: Network;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  systemLocale: Locale;
  appVersion: string;
  /** Makes the keyboard, system dialogs and root view follow the app's theme. */
  applySystemTheme(scheme: 'light' | 'dark' | 'system', backgroundColor: string): void;
  /** The splash screen covers the app until this is called. */
  hideSplashScreen(): void;
  openSystemSettings(): Promise<void>;
  /** Opens an `https:` or `tel:` address outside the app. */
  openUrl(url: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(tag: string): Unsubscribe;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
