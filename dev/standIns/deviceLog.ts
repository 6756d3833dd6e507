import { createStore } from 'zustand';

/** Something that a phone would have done, such as a haptic tick or opening the share sheet. */
export interface DeviceEvent {
  kind: string;
  detail: string;
}

declare global {
  /** Read by browser tests. */
  var readDeviceLog: () => DeviceEvent[];
}

/** Oldest first. */
export const deviceLog = createStore<DeviceEvent[]>(() => []);
globalThis.readDeviceLog = deviceLog.getState;

export function recordDeviceEvent(kind: string, detail = ''): void {
  deviceLog.setState((events) => [...events, { kind, detail }], true);
}
