import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { SAMPLE_DRIVES } from '../sample/sampleDrives';
import {
  LOCATION_SETTINGS,
  locationSetting,
  replayProgress,
  startReplay,
  stopReplay,
} from '../standIns/fares/gpsReplay';
import { Panel } from './Panel';

const SPEED_FACTORS = [1, 10, 50];

export function GpsPanel(): ReactElement {
  const progress = useStore(replayProgress);
  const [speedFactor, setSpeedFactor] = useState(10);
  return (
    <Panel title="GPS">
      <label>
        Location permission{' '}
        <select
          value={useStore(locationSetting)}
          onChange={(event) =>
            locationSetting.setState(LOCATION_SETTINGS[event.target.selectedIndex] ?? 'browser')
          }
        >
          {LOCATION_SETTINGS.map((setting) => (
            <option key={setting}>{setting}</option>
          ))}
        </select>
      </label>
      <label>
        Replay speed{' '}
        <select
          value={speedFactor}
          onChange={(event) => setSpeedFactor(Number(event.target.value))}
        >
          {SPEED_FACTORS.map((factor) => (
            <option key={factor} value={factor}>{`${factor}×`}</option>
          ))}
        </select>
      </label>
      <p>Start the GPS tool under Fares, then replay a drive.</p>
      {Object.entries(SAMPLE_DRIVES).map(([name, generateFixes]) => (
        <button key={name} onClick={() => startReplay(generateFixes(), speedFactor)}>
          {name}
        </button>
      ))}
      {progress && (
        <p>
          <progress aria-label="Replay" value={progress.elapsedS} max={progress.durationS} />{' '}
          <button onClick={stopReplay}>End replay</button>
        </p>
      )}
    </Panel>
  );
}
