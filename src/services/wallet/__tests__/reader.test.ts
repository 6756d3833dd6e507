import * as fc from 'fast-check';
import sharp from 'sharp';

import { PAYLOADS } from '../../../../test/support/payloads';
import {
  drawCard,
  drawPicture,
  drawScreenshot,
  photographPicture,
} from '../../../../test/support/qrImages';
import { openSharpImage } from '../../../../test/support/sharpImage';
import { readImageFile } from '../reader/readImageFile';
import { readPayloads } from '../reader/readPayloads';

const { fps, payme, alipay, wechat } = PAYLOADS;

const readPicture = async (picture, options) =>
  readPayloads(await openSharpImage(await picture), options);

const photographCard = async (payloads, camera, style) =>
  photographPicture(await drawCard(payloads, style), { width: 900, height: 1200, ...camera });

test.each([
  ['a screenshot', () => drawScreenshot(fps)],
  ['a dark-mode screenshot', () => drawScreenshot(fps, { color: 'white', background: '#111' })],
  ['green ink', () => drawScreenshot(fps, { color: '#07c160' })],
  [
    'a mirrored picture',
    async () =>
      sharp(await drawScreenshot(fps))
        .flop()
        .toBuffer(),
  ],
  [
    'a picture with no margin',
    () => drawPicture([{ payload: fps, x: 0, y: 40, side: 370 }], { width: 370, height: 410 }),
  ],
  ['an upside-down photo', () => photographCard([fps], { degrees: 200 })],
  ['a photo from afar', () => photographCard([fps], { coverage: 0.17, blur: 0.5 })],
  ['a photo of a curved card', () => photographCard([fps], { bend: 0.04 })],
])('reads a code with Chinese text from %s', async (_title, createPicture) => {
  expect(await readPicture(createPicture())).toEqual([fps]);
});

test('reads a tilted PayMe code, which has no alignment pattern', async () => {
  const photo = photographCard([payme], { tilt: 0.3 }, { isPayMeStyle: true });
  expect(await readPicture(photo)).toEqual([payme]);
});

test('reads all four codes on one card', async () => {
  const payloads = await readPicture(photographCard([fps, payme, alipay, wechat]));
  expect(new Set(payloads)).toEqual(new Set([fps, payme, alipay, wechat]));
});

test('searches past a large code that is not expected', async () => {
  const codes = [
    { payload: 'https://shop.example', x: 100, y: 100, side: 1000 },
    { payload: wechat, x: 500, y: 1300, side: 148 },
  ];
  const picture = drawPicture(codes, { width: 1200, height: 1600 });
  const isExpected = (payload) => payload === wechat;
  expect(await readPicture(picture, { isExpected })).toContain(wechat);
});

test('reads any text back exactly', async () => {
  const pieces = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string(), fc.nat().map(String));
  await fc.assert(
    fc.asyncProperty(fc.array(pieces), async (texts) => {
      const payload = `PAY${texts.join('')}`;
      expect(await readPicture(drawScreenshot(payload))).toEqual([payload]);
    }),
    { numRuns: 8 },
  );
});

test('reads nothing, and not a part, of a code with bytes that are not UTF-8', async () => {
  const big5Name = Uint8Array.of(0xb3, 0xaf, 0xa4, 0x6a, 0xa4, 0xe5);
  const segments = [
    { mode: 'numeric', data: '0123456789' },
    { mode: 'byte', data: big5Name },
  ];
  expect(await readPicture(drawScreenshot(segments))).toEqual([]);
});

test('reads nothing of a code that is damaged past its error correction', async () => {
  const patch = { create: { width: 260, height: 260, channels: 3, background: 'white' } };
  const picture = sharp(await drawScreenshot(fps))
    .composite([{ input: patch, left: 220, top: 380 }])
    .toBuffer();
  expect(await readPicture(picture)).toEqual([]);
});

describe("the app's copy of the picture", () => {
  const createImageFiles = () => ({
    open: async () => openSharpImage(await drawScreenshot(fps)),
    deleteCopy: jest.fn(),
  });

  test('is deleted after reading', async () => {
    const imageFiles = createImageFiles();
    await readImageFile(imageFiles, 'copy.png', {});
    expect(imageFiles.deleteCopy).toHaveBeenCalledWith('copy.png');
  });

  test('is deleted when reading is cancelled midway', async () => {
    const imageFiles = createImageFiles();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(readImageFile(imageFiles, 'copy.png', options)).rejects.toThrow('aborted');
    expect(imageFiles.deleteCopy).toHaveBeenCalledWith('copy.png');
  });
});
