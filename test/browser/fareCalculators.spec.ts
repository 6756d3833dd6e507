import { fareTablesSchema } from '@/core/contract/fareTable';
import { publishFareTables } from '@server/fares/fareTables';

import { expect, test } from '../support/browser';
import { buildFareTable, fetchLoggedFares, TARIFF_EXAMPLES } from '../support/fares';
import { buildShift, buildVehicle } from '../support/records';
import { addCodes } from '../support/walletPage';

const TYPE_LABELS = { urbanTaxi: 'Urban', ntTaxi: 'NT', lantauTaxi: 'Lantau' };

async function openFares(phone, account) {
  await phone.signIn(account.email);
  await phone.tapTab('Fares');
}

async function openFaresOnShift(phone, account) {
  const shift = buildShift({ startAt: new Date().toISOString() });
  await account.put(`/shifts/${shift.id}`, shift);
  await openFares(phone, account);
}

test("the bundled tables give the tariff's fares, and ask to be verified", async ({
  phone,
  account,
}) => {
  await openFares(phone, account);
  await expect(phone.getText('verify against current official table')).toBeVisible();
  for (const [taxiType, km, minutes, expectedHkd] of TARIFF_EXAMPLES) {
    await phone.chooseOption(TYPE_LABELS[taxiType]);
    await phone.fillField('Distance', String(km));
    await phone.fillField('Waiting', String(minutes));
    await expect(phone.getByTestId('estimate')).toHaveText(`HK$${expectedHkd.toFixed(1)}`);
  }
});

test("the calculator starts on the default vehicle's type", async ({ phone, account }) => {
  const vehicle = buildVehicle({ type: 'ntTaxi' });
  await account.put(`/vehicles/${vehicle.id}`, vehicle);
  await openFares(phone, account);
  await expect(phone.page.getByRole('radio', { name: 'NT', exact: true })).toBeChecked();
});

test('a value out of range shows an error and no estimate', async ({ phone, account }) => {
  await openFares(phone, account);
  await phone.fillField('Distance', '200.1');
  await expect(phone.getText('Enter 0 to 200 km.')).toBeVisible();
  await expect(phone.getByTestId('estimate')).toHaveCount(0);
  await phone.fillField('Distance', '200');
  await phone.fillField('Waiting', '181');
  await expect(phone.getText('Enter 0 to 180 minutes.')).toBeVisible();
  await expect(phone.getByTestId('estimate')).toHaveCount(0);
});

test('extras and tolls reach the passenger view in both languages', async ({ phone, account }) => {
  await openFares(phone, account);
  await phone.fillField('Distance', '5');
  await phone.tapButton('More: Baggage');
  await phone.tapButton('More: Animals');
  await phone.page.getByRole('checkbox', { name: 'Booking fee' }).click();
  await phone.tapButton('Tolls');
  await phone.page.getByRole('dialog').getByRole('textbox').fill('8');
  await phone.page.getByRole('checkbox', { name: 'Western Harbour' }).click();
  await phone.chooseOption('No return toll: hired at a cross-harbour stand');
  await expect(phone.getButton('Done · HK$33')).toBeVisible();
  await phone.chooseOption('Add the return toll');
  await phone.tapButton('Done · HK$58');

  await phone.tapButton('Passenger');
  await expect(phone.getByTestId('passenger-total')).toHaveText('HK$134.5');
  await expect(phone.page.getByRole('dialog')).toContainText('回程費Return toll25.0');
});

test('a double tap on a method logs the estimate once', async ({ phone, account }) => {
  await openFaresOnShift(phone, account);
  await phone.fillField('Distance', '5');
  await phone.getButton('Log as Octopus').dblclick();
  await expect(phone.getText('Logged HK$60.5 · Octopus')).toBeVisible();
  await expect.poll(() => fetchLoggedFares(account)).toEqual([[60.5, 'octopus']]);
});

test('the QR key logs the estimate and shows the code with the amount', async ({
  phone,
  account,
}) => {
  await openFaresOnShift(phone, account);
  await phone.tapTab('Home');
  await addCodes(phone, 'fps');
  await phone.tapTab('Fares');
  await phone.fillField('Distance', '5');
  await phone.tapButton('Log as QR');
  await expect(phone.getByTestId('amount-due')).toHaveText('HK$60.5');
  await expect.poll(() => fetchLoggedFares(account)).toEqual([[60.5, 'qr']]);
});

test('Undo removes the fare and brings the form back', async ({ phone, account }) => {
  await openFaresOnShift(phone, account);
  await phone.fillField('Distance', '5');
  await phone.tapButton('Log as Cash');
  await expect.poll(() => fetchLoggedFares(account)).toHaveLength(1);
  await phone.tapButton('Undo');
  await expect(phone.getByTestId('estimate')).toHaveText('HK$60.5');
  await expect.poll(() => fetchLoggedFares(account)).toEqual([]);
});

test('declining to start a shift keeps the estimate', async ({ phone, account }) => {
  await openFares(phone, account);
  await phone.fillField('Distance', '5');
  await phone.tapButton('Log as Cash');
  await phone.tapDialogButton('Cancel');
  await expect(phone.getByTestId('estimate')).toHaveText('HK$60.5');
});

test('a table published ahead takes over on a phone that is offline', async ({
  phone,
  account,
  server,
}) => {
  const riseAtMs = Date.now() + 3_600_000;
  const tables = fareTablesSchema.parse([
    buildFareTable({ flagFallHkd: 30 }),
    buildFareTable({
      version: 'rise',
      flagFallHkd: 32,
      effectiveFrom: new Date(riseAtMs).toISOString(),
    }),
  ]);
  await publishFareTables(server.parts.database, tables, Date.now());
  await openFares(phone, account);
  await phone.fillField('Distance', '2');
  await expect(phone.getByTestId('estimate')).toHaveText('HK$30.0');

  await phone.setOffline(true);
  await phone.page.clock.setSystemTime(riseAtMs);
  await phone.openPath('/fares');
  await phone.fillField('Distance', '2');
  await expect(phone.getByTestId('estimate')).toHaveText('HK$32.0');
});

test('ride-hail rates are remembered after a restart', async ({ phone, account }) => {
  await openFaresOnShift(phone, account);
  await phone.chooseOption('Ride-hail');
  await phone.fillField('Base fare', '40');
  await phone.fillField('Rate per km', '8.5');
  await phone.fillField('Distance', '10');
  await phone.tapButton('Log to shift');
  await phone.tapDialogButton('Cash');
  await expect.poll(() => fetchLoggedFares(account)).toEqual([[125, 'cash']]);

  await phone.openPath('/fares?tool=rideHail');
  await phone.fillField('Distance', '12.3');
  await expect(phone.getByTestId('estimate')).toHaveText('HK$144.6');
});
