import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { ALERT_TOPICS, type Alert, type AlertTopic } from '@/core/contract/alerts';
import { pickText } from '@/core/contract/bilingual';
import { LOCALES, type Locale } from '@/core/contract/profile';

import { standInsUrl } from '../standIns/addresses';
import { Panel } from './Panel';

/** Raises a sample alert on the server, then delivers it as the operator's relay would. */
async function sendAlert(topic: AlertTopic, locale: Locale): Promise<string> {
  const response = await fetch(`${standInsUrl}/alerts`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ topic }),
  });
  const alert: Alert = await response.json();
  const title = pickText(alert.title, locale);
  const body = pickText(alert.body, locale);
  fakePush.emit({ alertId: alert.id, topic, path: alert.path, title, body });
  return `Sent: ${title}`;
}

export function AlertPanel(): ReactElement {
  const topics = useStore(fakePush.topics);
  const [locale, setLocale] = useState<Locale>('en');
  const [outcome, setOutcome] = useState('');

  return (
    <Panel title="Alerts">
      <p>
        {topics.length > 0
          ? `Subscribed to: ${topics.join(', ')}`
          : 'No topic is on in Settings, so an alert shows only in the Info hub, once refreshed.'}
      </p>
      {ALERT_TOPICS.map((topic) => (
        <button
          key={topic}
          onClick={() =>
            sendAlert(topic, locale).then(setOutcome, () =>
              setOutcome('The dev server is not answering.'),
            )
          }
        >
          Send {topic} alert
        </button>
      ))}
      <select
        aria-label="Language of the push"
        value={locale}
        onChange={(event) => setLocale(event.target.value as Locale)}
      >
        {LOCALES.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
      <p role="status">{outcome}</p>
    </Panel>
  );
}
