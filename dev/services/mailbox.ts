import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '@server/mail/mailer';

export interface Mailbox {
  smtpUrl: string;
  /** Newest first. */
  list(to?: string): Mail[];
  close(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives in memory. */
export async function startMailbox(onMail?: (mail: Mail) => void): Promise<Mailbox> {
  const mails: Mail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ subject = '', text = '' }) => {
          for (const { address } of session.envelope.rcptTo) {
            const mail = { to: address, subject, text };
            mails.unshift(mail);
            onMail?.(mail);
          }
          done();
        }, done);
    },
  });
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    list: (to) => mails.filter((mail) => !to || mail.to === to.trim().toLowerCase()),
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
