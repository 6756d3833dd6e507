import { createI18n } from '@/i18n';

import { SAMPLE_DRIVER_EMAIL } from '../../dev/defaults';
import { seedSampleDriver } from '../../dev/sample/seedSampleDriver';
import { expect } from './browser';
import { fillInfo } from './info';
import { PAYLOADS } from './payloads';
import { drawScreenshot } from './qrImages';
import { toHongKongInstant } from './records';

/** A Friday night, so that the week's books have four shifts. */
const SAMPLE_TIME = Date.parse(toHongKongInstant('2027-01-15 17:05'));

/**
 * Signs in as the sample driver at `SAMPLE_TIME`, with every Info list filled, and ends on Home.
 * The returned phone also has `t`, which translates into `locale`.
 */
export async function openSampleDriver({ server, openPhone }, look) {
  const { locale, textScale = 1, ...contextOptions } = look;
  server.clock.offsetMs = SAMPLE_TIME - Date.now();
  await Promise.all([seedSampleDriver(server.parts), fillInfo(server)]);

  const phone = await openPhone(contextOptions);
  await phone.page.clock.install({ time: SAMPLE_TIME });
  await phone.signIn(SAMPLE_DRIVER_EMAIL);
  await expect(phone.page.getByRole('status')).toHaveCount(0);

  const { t } = createI18n(locale);
  await phone.openPath('/settings');
  await phone.chooseOption(`${textScale * 100}%`);
  await phone.chooseOption(locale === 'en' ? 'English' : '繁體中文');
  await phone.tapButton(t('common.back'));
  await phone.getButton(t('home.start')).waitFor();
  return { ...phone, t };
}

/** Reads a picture of the sample code of `scheme`, ending on the review step. */
export async function readSampleCode(phone, scheme) {
  await phone.openPath(`/wallet/${scheme}/new`);
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(phone.t('walletImport.choosePicture'));
  const buffer = await drawScreenshot(PAYLOADS[scheme]);
  await (await fileChooser).setFiles({ name: 'code.png', mimeType: 'image/png', buffer });
  await phone.getButton(phone.t('common.save')).waitFor();
}

export async function addSampleCode(phone, scheme) {
  await readSampleCode(phone, scheme);
  await phone.tapButton(phone.t('common.save'));
  await phone.getButton(phone.t('common.done')).waitFor();
}
