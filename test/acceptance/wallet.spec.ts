import { expect, test } from '../support/browser';
import { drawPicture } from '../support/qrImages';
import { choosePicture, openEmptySlot } from '../support/walletPage';

test('check 7: an image with no QR code leaves the slot empty', async ({ phone, account }) => {
  await phone.signIn(account.email);
  await openEmptySlot(phone, 'fps');

  await choosePicture(phone, await drawPicture([]));

  await expect(phone.getText('No QR code found')).toBeVisible();
  await phone.tapButton('Close');
  await expect(phone.getByTestId('slot-fps')).toContainText('Add your code');
});
