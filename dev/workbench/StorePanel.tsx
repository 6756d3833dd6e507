import { useEffect, useState, type ReactElement } from 'react';

import type { StoreOutcome } from '../services/account/store';
import { standInsUrl } from '../standIns/addresses';
import { Panel } from './Panel';

const OUTCOMES: StoreOutcome[] = ['purchased', 'cancelled', 'pending', 'declined'];

async function requestOutcome(request?: RequestInit): Promise<StoreOutcome> {
  const response = await fetch(`${standInsUrl}/store/outcome`, request);
  return (await response.json()).outcome;
}

export function StorePanel(): ReactElement {
  const [outcome, setOutcome] = useState<StoreOutcome>('purchased');
  // The mailbox panel reports a dev server that does not answer.
  useEffect(() => void requestOutcome().then(setOutcome, () => undefined), []);

  async function changeOutcome(next: string): Promise<void> {
    setOutcome(await requestOutcome({ method: 'PUT', body: JSON.stringify({ outcome: next }) }));
  }

  return (
    <Panel title="Store">
      <label>
        A purchase ends as{' '}
        <select value={outcome} onChange={(event) => changeOutcome(event.target.value)}>
          {OUTCOMES.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      </label>
      <button onClick={() => fetch(`${standInsUrl}/store/subscription`, { method: 'DELETE' })}>
        End the subscription
      </button>
      <p>The app sees the end at its next launch or resume.</p>
    </Panel>
  );
}
