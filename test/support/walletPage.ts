import { PAYLOADS } from './payloads';
import { drawScreenshot } from './qrImages';

export const SCHEME_NAMES = { fps: 'FPS', payme: 'PayMe', alipay: 'Alipay', wechat: 'WeChat Pay' };

export async function choosePicture(phone, buffer, mimeType = 'image/png') {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Choose a picture');
  await (await fileChooser).setFiles({ name: mimeType.replace('/', '.'), mimeType, buffer });
}

/** Goes from Home to the page that adds a code to the empty slot of `scheme`. */
export async function openEmptySlot(phone, scheme) {
  await phone.tapButton('Wallet');
  await phone.tapButton(`${SCHEME_NAMES[scheme]}: Add your code`);
}

/** Saves the code under review, ending on the wallet. */
export async function saveCode(phone) {
  await phone.tapButton('Save');
  await phone.tapButton('Done');
}

/** Adds a code for each of `schemes` from a screenshot, starting and ending on Home. */
export async function addCodes(phone, ...schemes) {
  for (const scheme of schemes) {
    await openEmptySlot(phone, scheme);
    await choosePicture(phone, await drawScreenshot(PAYLOADS[scheme]));
    await saveCode(phone);
    await phone.tapButton('Back');
  }
}
