import { createI18n } from '@/i18n';

import { expect, test } from '../support/browser';
import { buildProfile, buildVehicle } from '../support/records';
import { findAxeFaults, findTextFaults } from '../support/screenAudit';

const KEYBOARD_HEIGHT = 280;

const expectFullyVisible = (locator) => expect(locator).toBeInViewport({ ratio: 0.99 });

/** The preview has no keyboard. A shorter viewport leaves a page the same room as one does. */
function openKeyboard({ page }) {
  const { width, height } = page.viewportSize();
  return page.setViewportSize({ width, height: height - KEYBOARD_HEIGHT });
}

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ account }) => {
  const vehicle = buildVehicle();
  await account.put(`/vehicles/${vehicle.id}`, vehicle);
});

for (const [locale, languageName] of [
  ['en', 'English'],
  ['zh-Hant', '繁體中文'],
]) {
  const { t } = createI18n(locale);

  test(`the whole keypad shows at 360×640 without scrolling: ${locale}`, async ({
    phone,
    account,
  }) => {
    await account.put('/profile', buildProfile({ locale, updatedAt: new Date().toISOString() }));
    await phone.signIn(account.email);
    await phone.tapButton(t('home.start'));
    for (const testId of ['keypad', 'keypad-amount', 'open-shift', 'next-booking'])
      await expectFullyVisible(phone.getByTestId(testId));
  });

  test(`sign-in and a fare of HK$12,345.6 work at 320 dp and 200% text: ${locale}`, async ({
    openPhone,
    account,
    server,
  }) => {
    const phone = await openPhone({ viewport: { width: 320, height: 568 } });
    const expectNoFaults = async () =>
      expect([...(await findTextFaults(phone)), ...(await findAxeFaults(phone))]).toEqual([]);
    // A browser has no system text size, and the app's own is chosen while signed in.
    await phone.signIn(account.email);
    await phone.openPath('/settings');
    await phone.chooseOption('200%');
    await phone.tapButton('Sign out');
    await phone.page.getByRole('dialog').getByRole('button').first().click();
    await phone.getButton('Send code').waitFor();
    await phone.chooseOption(languageName);
    await expectNoFaults();

    const email = `new-${account.email}`;
    await phone.fillField(t('signIn.email'), email);
    await phone.tapButton(t('signIn.sendCode'));
    await phone.page.getByRole('textbox', { name: t('signIn.code') }).waitFor();
    await expectNoFaults();
    await phone.fillField(t('signIn.code'), server.readCode(email));
    await phone.fillField(t('profile.displayName'), '陳志強');
    await expectNoFaults();
    await phone.tapButton(t('profile.continue'));

    await phone.tapButton(t('home.start'));
    for (const key of [...'12345', t('home.decimalPoint'), '6']) await phone.tapButton(key);
    await expectNoFaults();
    await phone.tapButton(t('shifts.methods.cash'));
    await expect(phone.getByTestId('today-income')).toHaveText('HK$12,345.6');
    await expectFullyVisible(phone.getByTestId('today-income'));
    await expectFullyVisible(phone.getByTestId('keypad'));
    await expectNoFaults();
  });
}

test('the focused field and Save stay above the keyboard', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.openPath('/shift/new');
  const noteField = phone.page.getByRole('textbox', { name: 'Note' });
  await noteField.click();
  await openKeyboard(phone);
  await expectFullyVisible(phone.getButton('Save'));
  await expectFullyVisible(noteField);
});

test("a dialog's amount and Save stay above the keyboard", async ({ phone, account }) => {
  await phone.signIn(account.email);
  await phone.tapButton('Start');
  await phone.tapButton('Stop');
  await phone.getByTestId('expense-line').click();
  await openKeyboard(phone);
  await expectFullyVisible(phone.getButton('Save'));
  await expectFullyVisible(phone.page.getByRole('textbox', { name: 'Amount' }));
});
