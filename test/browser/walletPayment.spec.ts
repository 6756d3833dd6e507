import jsQR from 'jsqr';
import sharp from 'sharp';

import { expect, test } from '../support/browser';
import { PAYLOADS } from '../support/payloads';
import { addCodes } from '../support/walletPage';

/** Scans a screenshot with plain jsQR, and measures the white margin above the code in modules. */
async function scanScreen(phone) {
  const { data, info } = await sharp(await phone.page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const code = jsQR(data, info.width, info.height, { inversionAttempts: 'dontInvert' });
  if (!code) return null;
  const { topLeftCorner, topRightCorner } = code.location;
  const moduleSize = (topRightCorner.x - topLeftCorner.x) / (17 + 4 * code.version);
  const top = Math.round(topLeftCorner.y);
  let marginTop = top - 1;
  while (data[4 * ((marginTop - 1) * info.width + info.width / 2)] === 255) marginTop--;
  return {
    bytes: Buffer.from(code.binaryData),
    marginModules: (top - marginTop) / Math.round(moduleSize),
  };
}

const expectShownCode = (phone, scheme) =>
  expect.poll(async () => (await scanScreen(phone))?.bytes).toEqual(Buffer.from(PAYLOADS[scheme]));

const expectBrightness = (phone, level) =>
  expect.poll(async () => (await phone.readDeviceLog('brightness')).at(-1)).toBe(level);

/** What the page sees of the home button or the lock button. */
const setVisibility = (phone, visibilityState) =>
  phone.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

async function readIncomeLines(account) {
  const { shifts } = (await account.get('/changes?after=0')).body;
  return shifts.flatMap((shift) => shift.incomeLines);
}

test.beforeEach(({ phone, account }) => phone.signIn(account.email));

for (const colorScheme of ['light', 'dark']) {
  test(`the code scans to the same bytes, inside a four-module margin, in the ${colorScheme} theme`, async ({
    phone,
  }) => {
    await phone.page.emulateMedia({ colorScheme });
    await addCodes(phone, 'fps');
    await phone.tapButton('Wallet');
    await phone.tapButton('Show FPS code');

    await expectShownCode(phone, 'fps');
    expect((await scanScreen(phone)).marginModules).toBeGreaterThanOrEqual(4);
  });
}

test('brightness returns to 0.2 on every way out, also after switching codes', async ({
  phone,
}) => {
  await addCodes(phone, 'fps', 'payme');
  await phone.tapButton('Wallet');
  for (const leavePage of [() => phone.tapButton('Close'), () => phone.page.goBack()]) {
    await phone.tapButton('Show FPS code');
    await phone.chooseOption('PayMe');
    await expectBrightness(phone, '1');
    await setVisibility(phone, 'hidden');
    await expectBrightness(phone, '0.2');
    await setVisibility(phone, 'visible');
    await expectBrightness(phone, '1');
    await leavePage();
    await expectBrightness(phone, '0.2');
  }
});

test('a three-digit QR fare takes five taps', async ({ phone, account }) => {
  await addCodes(phone, 'fps');
  await phone.tapButton('Start');

  for (const name of ['1', '2', '8', 'QR', 'Received $128']) await phone.tapButton(name);

  await expect(phone.getByTestId('keypad-amount')).toHaveText('0');
  await expect
    .poll(() => readIncomeLines(account))
    .toMatchObject([{ amountHkd: 128, method: 'qr' }]);
});

test('closing the code logs nothing and keeps the amount', async ({ phone }) => {
  await addCodes(phone, 'fps');
  await phone.tapButton('Start');
  await phone.logFare(102.5, 'QR');
  await expect(phone.getByTestId('amount-due')).toHaveText('HK$102.5');

  await phone.tapButton('Close');

  await expect(phone.getByTestId('keypad-amount')).toHaveText('102.5');
  await expect(phone.getText('Undo')).toHaveCount(0);
});

test('the QR key shows the last-used code, also offline after a restart', async ({ phone }) => {
  await addCodes(phone, 'fps', 'wechat');
  await phone.tapButton('Start');
  await phone.logFare(60, 'QR');
  await phone.chooseOption('WeChat');
  await phone.tapButton('Received $60');
  await expect(phone.getText('Undo')).toBeVisible();

  await phone.setOffline(true);
  await phone.openPath();
  await phone.logFare(75, 'QR');

  await expectShownCode(phone, 'wechat');
});

test('with an empty wallet the QR key just logs the fare', async ({ phone, account }) => {
  await phone.tapButton('Start');
  await phone.logFare(88, 'QR');

  await expect
    .poll(() => readIncomeLines(account))
    .toMatchObject([{ amountHkd: 88, method: 'qr' }]);
});

test('no request carries a payload, and none is opened', async ({ phone, account }) => {
  const requests = [];
  phone.page.on('request', (request) =>
    requests.push([request.url(), JSON.stringify(request.headers()), request.postData()].join()),
  );
  await addCodes(phone, 'fps', 'payme', 'alipay', 'wechat');
  await phone.tapButton('Start');
  await phone.logFare(128, 'QR');
  await phone.tapButton('Received $128');
  await expect.poll(() => readIncomeLines(account)).toHaveLength(1);

  const traffic = requests.join('\n');
  expect(traffic).toContain('"method":"qr"');
  expect(traffic).not.toMatch(/hkicl|MadeUpForTests/i);
  expect(await phone.readDeviceLog('openUrl')).toEqual([]);
});
