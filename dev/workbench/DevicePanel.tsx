import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { deviceLog } from '../standIns/deviceLog';
import { isSwitchedOffline } from '../standIns/offlineSwitch';
import { Panel } from './Panel';

export function DevicePanel(): ReactElement {
  const latestEvents = useStore(deviceLog).slice(-4).reverse();
  return (
    <Panel title="Phone">
      <label>
        <input
          type="checkbox"
          checked={useStore(isSwitchedOffline)}
          onChange={(event) => isSwitchedOffline.setState(event.target.checked)}
        />{' '}
        Offline
      </label>
      {latestEvents.map(({ kind, detail }, index) => (
        <pre key={index}>{`${kind} ${detail.slice(0, 600)}`}</pre>
      ))}
    </Panel>
  );
}
