import { useEffect, useState, type ReactElement } from 'react';

import type { Mail } from '@server/mail/mailer';

import { SAMPLE_DRIVER_EMAIL } from '../defaults';
import { standInsUrl } from '../standIns/addresses';
import { Panel } from './Panel';

const POLL_INTERVAL_MS = 1000;

export function MailboxPanel(): ReactElement {
  const [mails, setMails] = useState<Mail[] | null>([]);

  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`${standInsUrl}/mail`)
        .then((response) => response.json())
        .then(setMails, () => setMails(null));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <Panel title="Mailbox">
      <p>
        The sample driver is <code>{SAMPLE_DRIVER_EMAIL}</code>{' '}
        <button onClick={() => navigator.clipboard.writeText(SAMPLE_DRIVER_EMAIL)}>Copy</button>
        <br />
        Any other address starts empty.
      </p>
      {mails === null && <p>The dev server is not answering.</p>}
      {mails?.slice(0, 3).map((mail, index) => (
        <p key={index}>
          <strong>{mail.subject}</strong>
          <br />
          to {mail.to}
        </p>
      ))}
    </Panel>
  );
}
