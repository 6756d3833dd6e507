import type { Coordinates } from '@/core/geo';
import type { Fix } from '@/core/trip/fix';

import type { Unsubscribe } from '../ports';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

/** Why a phone that has permission still gives no usable fixes. */
export type LocationRestriction = 'servicesOff' | 'approximate';

export type FixListener = (fix: Fix) => void;

/** The text of Android's foreground service notification. */
interface TrackingNotification {
  title: string;
  body: string;
}

/** Location while the app is on screen. */
export interface ForegroundLocation {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's prompt where it may still be shown. */
  requestPermission(): Promise<LocationPermission>;
  getRestriction(): Promise<LocationRestriction | null>;
  /** Never prompts and never rejects. Null without permission or a position. */
  getCurrentPosition(): Promise<Coordinates | null>;
  watchFixes(listener: FixListener): Promise<Unsubscribe>;
}

/** Location while another app is on screen or the phone is locked. */
export interface BackgroundLocation {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Must be called while the app is on screen. Takes one listener at a time. */
  watchFixes(listener: FixListener, notification: TrackingNotification): Promise<Unsubscribe>;
}

export interface FarePorts {
  location: ForegroundLocation;
  backgroundLocation: BackgroundLocation;
}
