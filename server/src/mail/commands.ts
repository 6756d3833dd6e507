import type { Command } from 'commander';

import { emailSchema } from '@/core/contract/auth';

import { createArgumentParser } from '../admin/arguments';
import { describeFailure } from '../admin/describeFailure';
import { apiSettingsSchema, readSettings } from '../settings';
import { createSmtpMailer } from './mailer';

const mailSettingsSchema = apiSettingsSchema.pick({ SMTP_URL: true, MAIL_FROM: true });

/** The API's log leaves out the mail server's reply, which can quote a driver's address. */
async function sendTestMail(to: string): Promise<void> {
  const settings = readSettings(mailSettingsSchema, process.env);
  await createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM)
    .send({ to, subject: 'Flagfall mail test', text: 'Sign-in codes are sent the same way.' })
    .catch((error: unknown) => {
      throw new Error(`Cannot send with SMTP_URL and MAIL_FROM: ${describeFailure(error)}`);
    });
  console.log(`The mail server accepted a message to ${to}.`);
}

export function registerMailCommands(program: Command): void {
  program
    .command('mail')
    .description('check the mail settings')
    .command('test')
    .description("send a message, or print the mail server's refusal")
    .argument('<email>', 'the recipient', createArgumentParser(emailSchema, 'an e-mail address'))
    .action(sendTestMail);
}
