import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';

import { startMailbox } from '../../../../dev/services/mailbox';
import { runAdmin } from '../../../../test/support/admin';

const sendTestMail = (smtpUrl) =>
  runAdmin(['mail', 'test', 'operator@example.com'], {
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'no-reply@flagfall.test',
  });

test('a test mail arrives, without a database', async (context) => {
  const mailbox = await startMailbox();
  context.after(() => mailbox.close());
  await sendTestMail(mailbox.smtpUrl);
  assert.equal(mailbox.list('operator@example.com').length, 1);
});

test("a refused test mail fails with the mail server's reply", async (context) => {
  const smtpServer = createServer((socket) => socket.end('554 Account suspended\r\n'));
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  context.after(() => smtpServer.close());
  const { exitCode, stderr } = await sendTestMail(`smtp://127.0.0.1:${smtpServer.address().port}`);
  assert.equal(exitCode, 1);
  assert.match(stderr, /SMTP_URL.*554 Account suspended/);
});
