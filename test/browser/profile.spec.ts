import { expect, test } from '../support/browser';
import { buildVehicle } from '../support/records';
import { generateEmail } from '../support/server';

test('a vehicle added during setup is charged at Start', async ({ phone }) => {
  await phone.openPath();
  await phone.submitSignIn(generateEmail());
  await phone.fillField('Your name', 'Chan');
  await phone.tapButton('Add vehicle');
  await phone.fillField('Plate', 'ux2718');
  await phone.fillField('Rent for each shift', '480');
  await phone.tapButton('Save');
  await expect(phone.getText('UX 2718')).toBeVisible();
  await phone.tapButton('Continue');
  await phone.tapButton('Start');
  await expect(phone.getByTestId('cost-balance')).toContainText('480');
});

test("a ride-hail driver's first vehicle starts as a private car on petrol", async ({ phone }) => {
  await phone.openPath();
  await phone.submitSignIn(generateEmail());
  await phone.chooseOption('Ride-hail');
  await phone.tapButton('Add vehicle');
  await expect(phone.page.getByRole('radio', { checked: true })).toHaveText([
    'Private car',
    'Petrol',
  ]);
});

test('the method keys follow the driver type', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.openPath('/profile/edit');
  await phone.chooseOption('Ride-hail');
  await phone.tapButton('Save');
  await phone.tapButton('Start');
  await expect(phone.getByTestId('keypad')).toHaveText('123App456Cash789QR.0Other');
});

test('deleting a vehicle asks for confirmation', async ({ phone, account }) => {
  const vehicle = buildVehicle();
  await account.put(`/vehicles/${vehicle.id}`, vehicle);
  await phone.signIn(account.email);
  await phone.tapButton('Vehicle UX 2718');
  await phone.tapButton(/^UX 2718/);
  await phone.tapButton('Delete vehicle');
  await phone.tapDialogButton('Delete');
  await expect(phone.getText('No vehicles yet')).toBeVisible();
});

test('language and theme switch at once and survive a restart', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.openPath('/settings');
  await phone.chooseOption('Dark');
  await phone.chooseOption('繁體中文');
  const heading = phone.page.getByRole('heading', { name: '設定', exact: true });
  await expect(heading).toHaveCSS('color', 'rgb(243, 241, 234)');
  await phone.page.reload();
  await expect(heading).toHaveCSS('color', 'rgb(243, 241, 234)');
});
