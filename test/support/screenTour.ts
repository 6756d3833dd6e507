import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect } from './browser';
import { addSampleCode, readSampleCode } from './sampleDriver';

const APP_DIRECTORY = path.join(__dirname, '../../app');

/** The path of every route file in app/, with parameters still in brackets. */
function listRoutePatterns() {
  return readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+native-intent/.test(file))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .sort();
}

async function visitRoutes(phone, server, inspect) {
  const selectLastId = async (table, column) =>
    (await server.runSql(`select id from ${table} order by ${column} desc limit 1`))[0].id;
  const parameters = {
    booking: await selectLastId('bookings', 'pickup_at'),
    shift: await selectLastId('shifts', 'start_at'),
    vehicle: await selectLastId('vehicles', 'plate'),
    wallet: 'fps',
  };
  for (const pattern of listRoutePatterns()) {
    await phone.openPath(
      pattern.replace(/(\w+)\/\[\w+\]/, (_, noun) => `${noun}/${parameters[noun]}`),
    );
    await inspect(pattern);
  }
}

async function visitWalletStates(phone, inspect) {
  await phone.openPath('/wallet');
  await inspect('empty wallet');
  await readSampleCode(phone, 'fps');
  await inspect('code review');
  for (const scheme of ['fps', 'payme', 'alipay', 'wechat']) await addSampleCode(phone, scheme);
  await inspect('code saved');
}

async function visitBooksStates(phone, inspect) {
  const { t } = phone;
  await phone.openPath('/shifts');
  await phone.chooseOption(t('books.taxYear'));
  await inspect('tax year');
  await phone.chooseOption(t('shifts.month'));
  await phone.tapButton(t('goal.set'));
  await phone.fillField(t('goal.amount'), '28000');
  await inspect('goal dialog');
  await phone.tapDialogButton(t('common.save'));
  await phone.tapButton(t('books.breakdown'));
  await inspect('month with goal and breakdown');
}

async function visitFareToolStates(phone, inspect) {
  const { t, page } = phone;
  await phone.openPath('/fares');
  await phone.fillField(t('fares.distance'), '36.5');
  await phone.getByTestId('tolls').click();
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await inspect('toll picker');
  await page.getByRole('button', { name: t('common.done') }).click();
  await inspect('taxi estimate');
  await phone.tapButton(t('passengerView.open'));
  await inspect('passenger view');

  await phone.openPath('/fares?tool=rideHail');
  await phone.fillField(t('rideHail.fields.distance'), '36.5');
  await phone.fillField(t('rideHail.fields.kmRate'), '9.5');
  await inspect('ride-hail price');

  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: 22.3, longitude: 114.17, accuracy: 8 });
  await phone.chooseOption(t('fares.tools.gps'));
  await inspect('GPS idle');
  await phone.tapButton(t('gps.start'));
  await phone.getButton(t('gps.stop')).waitFor();
  await inspect('GPS running');
  await phone.tapButton(t('gps.stop'));
  await phone.getButton(t('gps.skip')).waitFor();
  await inspect('GPS stopped');
}

async function visitShiftStates(phone, inspect) {
  const { t } = phone;
  await phone.openPath('/');
  await phone.tapButton(t('home.start'));
  await phone.logFare(1046, t('shifts.methods.cash'));
  await phone.typeAmount(128);
  await inspect('on shift');
  await phone.tapButton(t('shifts.methods.qr'));
  await phone.getByTestId('amount-due').waitFor();
  await inspect('QR payment');
  await phone.tapButton(t('wallet.received', { amount: 128 }));
  await phone.tapButton(t('home.start'));
  await inspect('restart prompt');
  await phone.tapDialogButton(t('common.cancel'));
  await phone.tapButton(t('home.stop'));
  await phone.tapButton(t('shifts.addExpense'));
  await inspect('expense dialog');
  await phone.tapDialogButton(t('common.cancel'));
  await phone.tapButton(t('handover.title'));
  await inspect('handover');
}

/**
 * Takes the sample driver's `phone` to every route, and to the states that no address reaches.
 * Awaits `onScreen(name)` at each, once it has loaded.
 */
export async function tourScreens(phone, server, onScreen) {
  const { page } = phone;
  async function inspect(name) {
    await page.getByRole('button').first().waitFor();
    await expect(page.getByRole('progressbar', { name: phone.t('common.loading') })).toHaveCount(0);
    await onScreen(name);
  }
  await visitWalletStates(phone, inspect);
  await visitRoutes(phone, server, inspect);
  await visitBooksStates(phone, inspect);
  await visitShiftStates(phone, inspect);
  await visitFareToolStates(phone, inspect);
}
