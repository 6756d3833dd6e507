import type { ComponentType } from 'react';

import type { AlertTopic, PushData, PushToken } from '@/core/contract/alerts';
import type { Coordinates } from '@/core/geo';

import type { Unsubscribe } from '../ports';

/** An alert in the driver's language. */
export interface AlertMessage extends PushData {
  title: string;
  body: string;
}

export interface Push {
  /** The device token with the subscribed topics. Rejects where the system issues no token. */
  register(): Promise<Omit<PushToken, 'locale'>>;
  subscribe(topic: AlertTopic): void;
  unsubscribe(topic: AlertTopic): void;
  /** Reports a push that arrives while the app is on screen, where the system shows nothing. */
  addAlertListener(listener: (message: AlertMessage) => void): Unsubscribe;
}

interface MapPin extends Coordinates {
  id: string;
  title: string;
}

export interface PlaceMapProps {
  initialCenter: Coordinates;
  /** The distance from the centre to the nearest edge, at first. */
  initialRadiusM: number;
  pins: readonly MapPin[];
  selectedId: string | null;
  /** Null without location permission. */
  driverPosition: Coordinates | null;
  colors: { scheme: 'light' | 'dark'; pin: string; selectedPin: string };
  onSelect(pinId: string): void;
  onCenterChange(center: Coordinates): void;
}

export interface InfoPorts {
  push: Push;
  /** Null where this build cannot draw a map. */
  PlaceMap: ComponentType<PlaceMapProps> | null;
}
