import { expect, test } from '../support/browser';

test.beforeEach(({ phone, account }) => phone.signIn(account.email));

async function openSettings(phone) {
  await phone.tapTab('More');
  await phone.tapButton(/^Settings/);
}

async function startShiftFromSettings(phone) {
  await phone.tapButton('Back');
  await phone.tapTab('Home');
  await phone.tapButton('Start');
}

test('Settings shows the address and the version', async ({ phone, account }) => {
  await openSettings(phone);
  await expect(phone.getText(account.email)).toBeVisible();
  await expect(phone.getText(/version \d+\.\d+\.\d+/)).toBeVisible();
});

test('Home shows the chosen method keys, in order', async ({ phone }) => {
  await openSettings(phone);
  await phone.tapButton('4 Card');
  await phone.tapDialogButton('Change to App');
  await phone.tapButton('4 App');
  await phone.tapDialogButton('Swap with Cash');
  await startShiftFromSettings(phone);
  await expect(phone.getByTestId('keypad')).toHaveText('123App456QR789Octopus.0Cash');
});

test('a saved fare is spoken in the chosen language, after a sample', async ({ phone }) => {
  await openSettings(phone);
  await phone.chooseOption('In Cantonese');
  await startShiftFromSettings(phone);
  await phone.logFare(102.5, 'Octopus');
  await expect
    .poll(() => phone.readDeviceLog('speech'))
    .toEqual(['現金, 六十個半', '八達通, 一百零二個半']);
});

test('nothing is spoken by default', async ({ phone }) => {
  await phone.tapButton('Start');
  await phone.logFare(29);
  await expect(phone.getButton(/Undo/)).toBeVisible();
  expect(await phone.readDeviceLog('speech')).toEqual([]);
});

test('Settings counts what is not uploaded', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.tapButton('Start');
  await openSettings(phone);
  await expect(phone.getText('1 record is not uploaded')).toBeVisible();
});

test('a refused record is listed until Sync now uploads it', async ({ phone, server }) => {
  await phone.page.route(
    `${server.apiUrl}/shifts/*`,
    (route) => route.continue({ postData: '{}' }),
    { times: 1 },
  );
  await phone.tapButton('Start');
  await openSettings(phone);
  await expect(phone.getText('The server refused this record')).toBeVisible();
  await expect(phone.getButton(/^Shift \d/)).toBeVisible();
  await phone.tapButton('Sync now');
  await expect(phone.getText('Everything is uploaded')).toBeVisible();
});

test('feedback written offline arrives when the network returns', async ({ phone, server }) => {
  await phone.setOffline(true);
  await openSettings(phone);
  await phone.tapButton(/^Feedback/);
  await phone.chooseOption('Wrong data');
  await phone.fillField('Your message', '紅隧 toll is wrong');
  await phone.getButton('Send').dblclick();
  await expect(phone.getText('Your message is saved')).toBeVisible();

  await phone.setOffline(false);
  await expect(phone.getText('We have your message')).toBeVisible();
  expect(await server.runSql('select category, text from feedback')).toEqual([
    { category: 'data', text: '紅隧 toll is wrong' },
  ]);
});

test('feedback that is too long is kept, with the excess counted', async ({ phone }) => {
  await phone.openPath('/settings/feedback/new');
  await phone.fillField('Your message', 'x'.repeat(2003));
  await phone.tapButton('Send');
  await expect(phone.getText('Remove 3 characters')).toBeVisible();
  await expect(phone.page.getByRole('textbox')).toHaveValue('x'.repeat(2003));
});
