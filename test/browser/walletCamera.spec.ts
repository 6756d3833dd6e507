import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, test as base } from '../support/browser';
import { PAYLOADS } from '../support/payloads';
import { drawCard, photographPicture } from '../support/qrImages';
import { openEmptySlot } from '../support/walletPage';

/** Chromium plays a photo of a card as its camera. One JPEG is a valid motion-JPEG file. */
const test = base.extend({
  launchOptions: async ({ launchOptions }, provide) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'flagfall-camera-'));
    const videoPath = path.join(directory, 'card.mjpeg');
    const card = await drawCard([PAYLOADS.alipay]);
    await writeFile(videoPath, await photographPicture(card, { height: 900, coverage: 0.5 }));
    const args = [
      ...(launchOptions.args ?? []),
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${videoPath}`,
    ];
    await provide({ ...launchOptions, args });
    await rm(directory, { recursive: true });
  },
});

test('a code is read from a photo taken with the camera', async ({ openPhone, account }) => {
  const phone = await openPhone({ permissions: ['camera', 'local-network-access'] });
  await phone.signIn(account.email);
  await openEmptySlot(phone, 'alipay');

  await phone.tapButton('Take a photo');
  await phone.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await phone.tapButton('Take photo');

  await expect(phone.getText(PAYLOADS.alipay)).toBeVisible();
});
