import { expect, test } from '../support/browser';
import { generateEmail } from '../support/server';

test('the language can be chosen before sign-in', async ({ phone }) => {
  await phone.openPath();
  await phone.chooseOption('繁體中文');
  await expect(phone.getButton('發送驗證碼')).toBeVisible();
});

test('offline, Sign-in asks for a connection', async ({ phone }) => {
  await phone.openPath();
  await phone.setOffline(true);
  await expect(phone.getText('Connect to sign in')).toBeVisible();
});

test('a wrong code shows an inline error, and a new code can be sent after the countdown', async ({
  phone,
  server,
}) => {
  const email = generateEmail();
  await phone.page.clock.install();
  await phone.openPath();
  await phone.fillField('E-mail address', email);
  await phone.tapButton('Send code');
  await expect(phone.getButton(/Send a new code in/)).toBeDisabled();
  await phone.fillField('6-digit code', server.readCode(email) === '000000' ? '000001' : '000000');
  await expect(phone.page.getByRole('alert')).toContainText('That code is not right');

  await phone.page.clock.fastForward(31_000);
  await phone.tapButton('Send a new code');
  await expect.poll(() => server.mailbox.list(email).length).toBe(2);
});

test('a new phone says that it is restoring until the records arrive', async ({
  phone,
  account,
}) => {
  const heldRoute = new Promise((resolve) => phone.page.route('**/changes/recent', resolve));
  await phone.openPath();
  await phone.submitSignIn(account.email);
  await expect(phone.getText('Restoring your records')).toBeVisible();
  await (await heldRoute).continue();
  await expect(phone.getText('No shift')).toBeVisible();
});

test('after a 401, work goes on with the records on this phone', async ({
  phone,
  account,
  server,
}) => {
  await phone.signIn(account.email);
  await expect(phone.getText('Restoring your records')).toHaveCount(0);
  await phone.setOffline(true);
  await phone.tapButton('Start');
  await phone.logFare(29);
  await server.runSql('delete from sessions');
  await phone.setOffline(false);
  await phone.tapButton('Use the records on this phone');
  await phone.logFare(31);
  await expect(phone.getByTestId('today-income')).toHaveText('HK$60');

  await phone.tapButton('Sign in to upload');
  await phone.submitSignIn(account.email);
  await expect.poll(() => server.runSql('select id from income_lines')).toHaveLength(2);
});

test('signing out with removal counts what is not uploaded', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.setOffline(true);
  await phone.tapButton('Start');
  await phone.tapTab('More');
  await phone.tapButton(/^Settings/);
  await phone.tapButton('Sign out');
  await phone.tapDialogButton('Sign out and remove records');
  await expect(phone.page.getByRole('heading', { name: '1 record is not uploaded' })).toBeVisible();
  await phone.tapDialogButton('Remove them anyway');
  await expect(phone.getButton('Send code')).toBeVisible();

  await phone.setOffline(false);
  await phone.submitSignIn(account.email);
  await expect(phone.getText('No shift')).toBeVisible();
});
