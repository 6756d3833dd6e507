import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatClockTime, formatIsoDate } from '@/core/time';

import { Panel } from './Panel';

/** The app reads system settings when it resumes, as it would on returning from them. */
function signalResume(): void {
  document.dispatchEvent(new Event('visibilitychange'));
}

export function RemindersPanel(): ReactElement {
  const { centre } = fakeNotifications;
  const { pending, permission, hasExactAlarms } = useStore(centre);
  return (
    <Panel title="Pending reminders">
      <div onChange={signalResume}>
        <label>
          <input
            type="checkbox"
            checked={permission === 'denied'}
            onChange={({ target }) =>
              centre.setState({ permission: target.checked ? 'denied' : 'granted' })
            }
          />{' '}
          Deny notifications
        </label>
        <label>
          <input
            type="checkbox"
            checked={!hasExactAlarms}
            onChange={({ target }) => centre.setState({ hasExactAlarms: !target.checked })}
          />{' '}
          Deny exact alarms
        </label>
      </div>
      {pending.length === 0 && <p>None</p>}
      {pending.map(({ id, fireAt, title }) => (
        <p key={id}>
          <b>{`${formatIsoDate(fireAt)} ${formatClockTime(fireAt)}`}</b> {title}
        </p>
      ))}
    </Panel>
  );
}
