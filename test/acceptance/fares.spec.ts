import { fareTablesSchema } from '@/core/contract/fareTable';
import { publishFareTables } from '@server/fares/fareTables';

import { expect, test } from '../support/browser';
import { buildFareTable } from '../support/fares';

async function openCalculatorWithTestTable({ phone, account, server }) {
  const tables = fareTablesSchema.parse([
    buildFareTable({ effectiveFrom: '2025-01-01T00:00:00Z' }),
  ]);
  await publishFareTables(server.parts.database, tables, Date.now());
  await phone.signIn(account.email);
  await phone.tapTab('Fares');
  await expect(phone.getText('Fare table of 1 Jan 2025')).toBeVisible();
}

test('check 4: 2 km and 0 min on the test urban table are HK$29.0', async ({
  phone,
  account,
  server,
}) => {
  await openCalculatorWithTestTable({ phone, account, server });
  await phone.fillField('Distance', '2');
  await phone.fillField('Waiting', '0');
  await expect(phone.getByTestId('estimate')).toHaveText('HK$29.0');
});

test('check 5: 5 km on the same table are HK$60.5', async ({ phone, account, server }) => {
  await openCalculatorWithTestTable({ phone, account, server });
  await phone.fillField('Distance', '5');
  await expect(phone.getByTestId('estimate')).toHaveText('HK$60.5');
  await expect(phone.getByTestId('breakdown')).toContainText('15 steps × 2.1');
});

test('check 6: 1.5 h at 300 with a minimum of 2 h are HK$600', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.tapTab('Fares');
  await phone.chooseOption('Ride-hail');
  await phone.chooseOption('Hourly');
  await phone.fillField('Hourly rate', '300');
  await phone.fillField('Hours', '1.5');
  await phone.fillField('Minimum hours', '2');
  await expect(phone.getByTestId('estimate')).toHaveText('HK$600');
});

test('check 12: with location denied, the GPS tool explains, links to settings and does not start', async ({
  phone,
  account,
}) => {
  // An empty list denies every permission.
  await phone.page.context().grantPermissions([]);
  await phone.signIn(account.email);
  await phone.tapTab('Fares');
  await phone.chooseOption('GPS');
  await expect(phone.getText('needs location permission')).toBeVisible();

  await phone.tapButton('Start trip');
  await expect(phone.getButton('Start trip')).toBeEnabled();
  await phone.tapButton('Open settings');
  expect(await phone.readDeviceLog('openSettings')).toHaveLength(1);
  await expect(phone.getButton('Stop')).toHaveCount(0);
  expect(await phone.readDeviceLog('keepAwake')).toEqual([]);
});
