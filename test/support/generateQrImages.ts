import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createSeededRandom } from '../../dev/sample/random';
import { drawCard, drawPicture, photographPicture } from './qrImages';

const [outputDirectory, seed = '1', imageCount = '100'] = process.argv.slice(2);
if (!outputDirectory) throw new Error('Usage: generateQrImages.ts DIRECTORY [SEED] [COUNT]');

const { nextFloat, nextInt, nextUuid, pickOne } = createSeededRandom(Number(seed));
const pickBetween = (min, max) => min + (max - min) * nextFloat();

const generatePayload = () =>
  `https://pay.example/${nextUuid()}${nextUuid()}${nextUuid()}`.slice(0, nextInt(40, 120));

const pickStyle = () =>
  pickOne([
    { isPayMeStyle: true, dotRadius: pickBetween(0.33, 0.5) },
    { color: pickOne(['black', 'black', '#1677ff', '#07a050']) },
  ]);

const pickCamera = (minCoverage) => ({
  width: 2448,
  height: 3264,
  coverage: pickBetween(minCoverage, 0.7),
  degrees: pickBetween(0, 360),
  tilt: pickBetween(-0.35, 0.35),
  bend: pickOne([0, pickBetween(0, 0.04)]),
  blur: pickBetween(0.5, 2.5),
  noise: pickBetween(0, 40),
  shadow: pickBetween(0.4, 0.9),
});

async function drawImage(kind, payloads) {
  if (kind !== 'screenshot') {
    const card = await drawCard(payloads, pickStyle());
    return photographPicture(card, pickCamera(kind === 'card' ? 0.4 : 0.15));
  }
  const code = { payload: payloads[0], x: 80, y: 600, side: nextInt(260, 920), ...pickStyle() };
  return drawPicture([code], { width: 1080, height: 2400 });
}

/** Writes random pictures for `bench:qr`, each beside a JSON list of its payloads. */
async function generateImages() {
  await mkdir(outputDirectory, { recursive: true });
  for (let index = 0; index < Number(imageCount); index++) {
    const kind = pickOne(['screenshot', 'photo', 'photo', 'card']);
    const payloads = Array.from({ length: kind === 'card' ? nextInt(2, 4) : 1 }, generatePayload);
    const stem = path.join(outputDirectory, `${kind}-${index}`);
    const extension = kind === 'screenshot' ? 'png' : 'jpg';
    await writeFile(`${stem}.${extension}`, await drawImage(kind, payloads));
    await writeFile(`${stem}.json`, JSON.stringify(payloads));
  }
}

void generateImages();
