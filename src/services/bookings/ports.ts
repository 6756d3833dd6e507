import type { Notifications } from '../notifications/ports';

/** Anyone can read a lock screen, so this holds neither the passenger's name nor phone. */
export interface LiveActivityContent {
  title: string;
  timeText: string;
  pickupText: string;
  /** Empty without a drop-off address. */
  dropoffText: string;
  /** Shown in place of the rest after `endMs`, where a closed app cannot end the activity. */
  finishedText: string;
  startMs: number;
  pickupMs: number;
  endMs: number;
  /** The route that a tap opens. */
  path: string;
  /** Android's notification channel. */
  channelId: string;
}

export interface LiveActivity {
  /** Resolves to the activity's id, or to null where the phone does not allow one. */
  start(content: LiveActivityContent): Promise<string | null>;
  /** Resolves to false if the activity is no longer showing. */
  update(activityId: string, content: LiveActivityContent): Promise<boolean>;
  /** Ends every activity of this app, including any started before a restart. */
  end(): Promise<void>;
}

export interface BookingPorts {
  notifications: Notifications;
  liveActivity: LiveActivity;
  /** Empty if the clipboard holds no text, or if the driver refuses access to it. */
  readClipboardText(): Promise<string>;
}
