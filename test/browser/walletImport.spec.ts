import { expect, test } from '../support/browser';
import { buildFpsPayload, PAYLOADS, SPENDING_PAYLOAD } from '../support/payloads';
import { drawCard, drawPicture, drawScreenshot, photographPicture } from '../support/qrImages';
import { addCodes, choosePicture, openEmptySlot, saveCode } from '../support/walletPage';

test.beforeEach(({ phone, account }) => phone.signIn(account.email));

test('a photo of a PayMe code is saved with its label, and a test scan is suggested', async ({
  phone,
}) => {
  const card = await drawCard([PAYLOADS.payme], { isPayMeStyle: true });
  await openEmptySlot(phone, 'payme');
  await choosePicture(phone, await photographPicture(card), 'image/jpeg');
  await expect(phone.getText(PAYLOADS.payme)).toBeVisible();
  await phone.fillField('Label', 'Chan Tai Man');
  await phone.tapButton('Save');

  await expect(phone.getText('Try one test scan')).toBeVisible();
  await phone.openPath('/wallet');
  await expect(phone.getByTestId('slot-payme')).toContainText('Chan Tai Man');
});

test('each kind of unusable picture is refused with its own message', async ({ phone }) => {
  await openEmptySlot(phone, 'fps');
  for (const [picture, message] of [
    [await drawScreenshot(SPENDING_PAYLOAD), 'This code spends your money'],
    [await drawScreenshot(PAYLOADS.fps.replace('1234567', '7654321')), 'This FPS code is damaged'],
    [await drawScreenshot('7'.repeat(1025)), 'This code is too long'],
    [Buffer.from('not an image'), 'This picture could not be opened'],
  ]) {
    await choosePicture(phone, picture);
    await expect(phone.getText(message)).toBeVisible();
  }
});

test('a single-use FPS code with a fixed amount is saved only after a warning', async ({
  phone,
}) => {
  const payload = buildFpsPayload({ isSingleUse: true, amount: '88.50' });
  await openEmptySlot(phone, 'fps');
  await choosePicture(phone, await drawScreenshot(payload));

  await expect(phone.getText(/always asks for HK\$88\.50.*single payment/)).toBeVisible();
  await expect(phone.getButton('Save anyway')).toBeVisible();
});

test('a card with two codes gives the one that fits the slot', async ({ phone }) => {
  await openEmptySlot(phone, 'wechat');
  await choosePicture(phone, await drawCard([PAYLOADS.alipay, PAYLOADS.wechat]));

  await expect(phone.getText(PAYLOADS.wechat)).toBeVisible();
});

test('when neither code fits, the chosen one is offered its own slot', async ({ phone }) => {
  await openEmptySlot(phone, 'fps');
  await choosePicture(phone, await drawCard([PAYLOADS.alipay, PAYLOADS.wechat]));
  await phone.tapDialogButton(/Alipay/);
  await phone.tapDialogButton('Add to Alipay');
  await saveCode(phone);

  await expect(phone.getButton('Show Alipay code')).toBeVisible();
  await expect(phone.getButton('FPS: Add your code')).toBeVisible();
});

test('an unknown shape is saved after a confirmation', async ({ phone }) => {
  await openEmptySlot(phone, 'alipay');
  await choosePicture(phone, await drawScreenshot('https://pay.example/driver/42'));
  await phone.tapDialogButton('Use it anyway');
  await saveCode(phone);

  await expect(phone.getButton('Show Alipay code')).toBeVisible();
});

test('a code is replaced only by a picture that has a code', async ({ phone }) => {
  await addCodes(phone, 'fps');
  await phone.tapButton('Wallet');
  await phone.tapButton('Edit FPS code');
  await phone.tapButton('Replace code');
  await choosePicture(phone, await drawPicture([]));
  await expect(phone.getText('No QR code found')).toBeVisible();
  await phone.tapButton('Close');
  await phone.tapButton('Edit FPS code');
  await expect(phone.getText('Pays to 1234567')).toBeVisible();

  await phone.tapButton('Replace code');
  await choosePicture(phone, await drawScreenshot(buildFpsPayload({ fpsId: '7654321' })));
  await saveCode(phone);
  await phone.tapButton('Edit FPS code');
  await expect(phone.getText('Pays to 7654321')).toBeVisible();
});

test('a long press leads to Delete, which empties the slot', async ({ phone }) => {
  await addCodes(phone, 'fps');
  await phone.tapButton('Wallet');
  await phone.getButton('Show FPS code').hover();
  await phone.page.mouse.down();
  await phone.getButton('Delete code').waitFor();
  await phone.page.mouse.up();
  await phone.tapButton('Delete code');
  await phone.tapDialogButton('Delete');

  await expect(phone.getButton('FPS: Add your code')).toBeVisible();
});
