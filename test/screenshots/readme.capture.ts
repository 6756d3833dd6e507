import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { expect, test } from '../support/browser';
import { addSampleCode, openSampleDriver } from '../support/sampleDriver';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/screenshots');
const SCREEN = { viewport: { width: 390, height: 800 }, deviceScaleFactor: 1.5 };
const TRIP_MS = 26 * 60_000;
const FARES = [
  [47.9, 'cash'],
  [164.1, 'octopus'],
  [35.3, 'cash'],
  [71, 'card'],
  [286.5, 'cash'],
  [60.5, 'cash'],
];

async function saveScreenshot({ page }, name) {
  await page.evaluate(() => document.activeElement.blur());
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(await page.screenshot())
    .png({ palette: true, colours: 128, dither: 0 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

test('a night shift, in Chinese and dark', async ({ server, openPhone }) => {
  const look = { ...SCREEN, locale: 'zh-Hant', colorScheme: 'dark' };
  const phone = await openSampleDriver({ server, openPhone }, look);
  const { t, page } = phone;
  async function typeAmount(amountHkd) {
    for (const key of String(amountHkd))
      await phone.tapButton(key === '.' ? t('home.decimalPoint') : key);
  }

  await phone.tapTab(t('tabs.info'));
  await expect(phone.getText(/17:\d\d 更新/)).toHaveCount(9);
  await saveScreenshot(phone, 'info');

  for (const scheme of ['fps', 'payme', 'alipay', 'wechat']) await addSampleCode(phone, scheme);
  await phone.openPath('/');
  await phone.tapButton(t('home.start'));
  for (const [amountHkd, method] of FARES) {
    await typeAmount(amountHkd);
    server.clock.offsetMs += TRIP_MS;
    await page.clock.fastForward(TRIP_MS);
    await phone.tapButton(t(`shifts.methods.${method}`));
  }
  await typeAmount(102.5);
  await expect(phone.getByTestId('today-income')).toHaveText('HK$665.3');
  await saveScreenshot(phone, 'keypad');

  await phone.tapButton(t('shifts.methods.qr'));
  await phone.chooseOption(t('wallet.shortSchemes.fps'));
  await saveScreenshot(phone, 'payment');
});

test('the tools, in English and light', async ({ server, openPhone }) => {
  const look = { ...SCREEN, locale: 'en', colorScheme: 'light' };
  const phone = await openSampleDriver({ server, openPhone }, look);

  await phone.tapTab('Bookings');
  await phone.getButton('Add booking').waitFor();
  await saveScreenshot(phone, 'bookings');

  await phone.tapTab('Fares');
  await phone.fillField('Distance', '9.2');
  await phone.fillField('Waiting', '3');
  await saveScreenshot(phone, 'calculator');

  await phone.openPath('/shifts');
  await phone.getByTestId('shift-row').first().waitFor();
  await saveScreenshot(phone, 'books');
});
