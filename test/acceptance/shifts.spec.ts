import { expect, test } from '../support/browser';
import { generateEmail } from '../support/server';

test('check 1: a fresh install shows no shift, no bookings and empty lists', async ({ phone }) => {
  await phone.openPath();
  await phone.submitSignIn(generateEmail());
  await expect(phone.getText('No vehicles yet')).toBeVisible();
  await phone.fillField('Your name', 'Chan');
  await phone.tapButton('Continue');

  await expect(phone.getText('No shift')).toBeVisible();
  await expect(phone.getText('No upcoming bookings')).toBeVisible();
  await phone.tapButton('Shifts');
  await expect(phone.getText('No shifts in this period')).toBeVisible();
});

test('check 2: HK$500 cash less HK$80 fuel is net HK$420, with the hours', async ({
  phone,
  account,
}) => {
  await phone.page.clock.install();
  await phone.signIn(account.email);
  await phone.tapButton('Start');
  await expect(phone.getButton('Stop')).toBeVisible();
  await phone.page.clock.fastForward('02:30:00');
  await phone.tapButton('Stop');

  await phone.tapButton('Add income');
  await phone.fillField('Amount', '500');
  await phone.tapDialogButton('Save');
  await phone.tapButton('Add expense');
  await phone.fillField('Amount', '80');
  await phone.tapDialogButton('Save');

  await expect(phone.getByTestId('shift-net')).toHaveText('HK$420');
  await expect(phone.getByTestId('total-hours')).toHaveText('2 h 30 min');
});

test('check 3: Start during a shift offers to close it, and one shift stays open', async ({
  phone,
  account,
}) => {
  await phone.signIn(account.email);
  await phone.tapButton('Start');
  await expect(phone.getButton('Stop')).toBeVisible();
  await phone.tapButton('Start');
  await expect(phone.getText('Close the open shift?')).toBeVisible();
  await phone.tapDialogButton('Close it and start a new one');

  const readOpenFlags = async () =>
    (await account.get('/changes')).body.shifts.map((shift) => shift.endAt === null).sort();
  await expect.poll(readOpenFlags).toEqual([false, true]);
});
