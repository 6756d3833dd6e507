import { test as base, expect } from '../support/browser';
import { fetchLoggedFares } from '../support/fares';
import { buildVehicle } from '../support/records';

const test = base.extend({
  /** A phone with an open shift, whose rent is 450. */
  phone: async ({ phone, account }, provide) => {
    const vehicle = buildVehicle();
    await account.put(`/vehicles/${vehicle.id}`, vehicle);
    await phone.page.clock.install();
    await phone.signIn(account.email);
    await phone.tapButton('Start');
    await provide(phone);
  },
});

test('Stop with an amount on the keypad logs it to that shift', async ({ phone, account }) => {
  await phone.typeAmount(87.5);
  await phone.tapButton('Stop');
  await phone.tapDialogButton('Octopus');
  await expect(phone.getByTestId('total-income')).toHaveText('87.5');
  await expect.poll(() => fetchLoggedFares(account)).toEqual([[87.5, 'octopus']]);
});

test("an amount discarded at Stop does not join the next shift's first fare", async ({ phone }) => {
  await phone.typeAmount(87);
  await phone.tapButton('Stop');
  await phone.tapDialogButton('Do not log it');
  await phone.tapButton('Done');
  await phone.tapButton('Start');
  await phone.logFare(29);
  await expect(phone.getByTestId('today-income')).toHaveText('HK$29');
});

test('Undo Stop continues the same shift, with its rent charged once', async ({ phone }) => {
  await phone.logFare(300);
  await phone.tapButton('Stop');
  await phone.tapButton('Undo Stop');
  await expect(phone.getByTestId('cost-balance')).toHaveText('To cover costs150');
});

test('a fare removed by a stray tap can be put back after later fares', async ({ phone }) => {
  await phone.logFare(60);
  await phone.tapButton(/60 · Undo/);
  await phone.logFare(29);
  await phone.getByTestId('open-shift').click();
  await phone.tapButton('Show 1 removed');
  await phone.tapButton(/^Removed HK\$60/);
  await expect(phone.getByTestId('total-income')).toHaveText('89');
});

test('a method key with no amount says to type the fare first', async ({ phone }) => {
  await phone.logFare(29);
  await phone.page.clock.fastForward('05:00');
  await phone.tapButton('Cash');
  await expect(phone.page.getByRole('alert')).toHaveText('Type the fare first');
});

test("the calculator's Undo is gone before the next trip", async ({ phone }) => {
  await phone.tapTab('Fares');
  await phone.fillField('Distance', '5');
  await phone.tapButton('Log as Cash');
  await expect(phone.getText('Logged HK$60.5')).toBeVisible();
  await phone.page.clock.fastForward('10:00');
  await expect(phone.getText('Logged HK$60.5')).toHaveCount(0);
});
