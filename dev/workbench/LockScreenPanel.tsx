import './lockScreen.css';

import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatClockTime, SECOND_MS, toInstant } from '@/core/time';
import type { LiveActivityContent } from '@/services/bookings/ports';

import { Panel } from './Panel';
import { RemindersPanel } from './RemindersPanel';

function Activity({ content, now }: { content: LiveActivityContent; now: number }): ReactElement {
  const countdown = toInstant(Math.max(content.pickupMs - now, 0)).slice(12, 19);
  return (
    <button
      className="activity"
      onClick={() => fakeNotifications.centre.setState({ tappedPath: content.path })}
    >
      <small>{content.title}</small>
      <span className="times">
        <b>{content.timeText}</b>
        <b role="timer">{countdown}</b>
      </span>
      <b>{content.pickupText}</b>
      <small>{content.dropoffText}</small>
    </button>
  );
}

export function LockScreenPanel(): ReactElement {
  const { activities } = useStore(fakeLiveActivity.lockScreen);
  const { delivered } = useStore(fakeNotifications.centre);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <Panel title="Lock screen">
        <div className="lock-screen">
          <time>{formatClockTime(now)}</time>
          {Object.entries(activities).map(([id, content]) => (
            <Activity key={id} content={content} now={now} />
          ))}
          {[...delivered].reverse().map(({ id, title, body }) => (
            <button key={id} onClick={() => fakeNotifications.tap(id)}>
              <b>{title}</b>
              <span>{body}</span>
            </button>
          ))}
        </div>
      </Panel>
      <RemindersPanel />
    </>
  );
}
