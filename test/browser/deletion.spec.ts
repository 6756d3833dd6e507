import { findRows } from '../support/accountData';
import { expect, test } from '../support/browser';
import { buildBooking, buildIncome, buildShift } from '../support/records';

test.beforeEach(async ({ phone, account }) => {
  const shift = buildShift({ incomeLines: [buildIncome(), buildIncome()] });
  const booking = buildBooking({ passengerName: 'Ms Private' });
  await account.put(`/shifts/${shift.id}`, shift);
  await account.put(`/bookings/${booking.id}`, booking);
  await phone.signIn(account.email);
  await phone.tapTab('More');
  await phone.tapButton(/^Settings/);
  await phone.tapButton('Delete account');
});

/** Every value in localStorage and IndexedDB. An emptied database keeps its name. */
async function readStoredValues({ page }) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return JSON.stringify(
    origins.map(({ localStorage, indexedDB }) => [localStorage, indexedDB.map((db) => db.stores)]),
  );
}

test('deletion counts what will go, then erases it from the server and the phone', async ({
  phone,
  account,
  server,
}) => {
  const privateValues = [account.userId, account.email, 'Ms Private'];
  await expect(phone.getByTestId('deletion-count-fares')).toHaveText('2');
  await expect(phone.getByTestId('deletion-count-bookings')).toHaveText('1');
  for (const value of privateValues) expect(await readStoredValues(phone)).toContain(value);

  await phone.tapButton('Delete my account');
  await phone.tapDialogButton('Delete everything');
  await expect(phone.getText('Account deleted')).toBeVisible();
  await phone.tapDialogButton('OK');

  await expect(phone.getButton('Send code')).toBeVisible();
  expect(await findRows(server, privateValues)).toEqual([]);
  for (const value of privateValues) expect(await readStoredValues(phone)).not.toContain(value);
});

test('declining the confirmation keeps the account', async ({ phone, account }) => {
  await phone.tapButton('Delete my account');
  await phone.tapDialogButton('Keep my account');
  await expect(phone.getButton('Delete my account')).toBeEnabled();
  expect((await account.get('/changes')).body.shifts).toHaveLength(1);
});

test('offline, the page asks the driver to connect', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.tapButton('Delete my account');
  await phone.tapDialogButton('Delete everything');
  await expect(phone.getText('Connect to delete your account')).toBeVisible();
});
