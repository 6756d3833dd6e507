/** Draws every image in assets/ from the logo and the palettes. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

import { LOGO_PATH } from '@/ui/logo';
import { PALETTES } from '@/ui/theme';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

interface IconOptions {
  sizePx: number;
  logoColor: string;
  logoScale: number;
  /** The colour of a rounded square behind the logo. */
  tileColor?: string;
  /** Fills the whole image and drops its alpha channel, which the App Store refuses. */
  opaqueColor?: string;
}

const { light, dark } = PALETTES;
/** Keeps the logo inside the 66 dp circle that no launcher masks on a 108 dp adaptive icon. */
const ADAPTIVE_SCALE = 0.6;

const ICONS: Record<string, IconOptions> = {
  icon: { sizePx: 1024, logoScale: 1, logoColor: light.onAccent, opaqueColor: light.accent },
  'icon-dark': { sizePx: 1024, logoScale: 1, logoColor: dark.accent },
  'icon-tinted': { sizePx: 1024, logoScale: 1, logoColor: 'white', opaqueColor: 'black' },
  'adaptive-icon': { sizePx: 1024, logoScale: ADAPTIVE_SCALE, logoColor: light.onAccent },
  'notification-icon': { sizePx: 96, logoScale: 1.22, logoColor: 'white' },
  splash: { sizePx: 512, logoScale: 1, logoColor: light.onAccent, tileColor: light.accent },
  'splash-dark': { sizePx: 512, logoScale: 1.22, logoColor: dark.accent },
  favicon: { sizePx: 96, logoScale: 1.1, logoColor: light.onAccent, tileColor: light.accent },
};

async function writeIcon(name: string, options: IconOptions): Promise<void> {
  const { sizePx, logoColor, logoScale, tileColor = 'none', opaqueColor } = options;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="22" fill="${tileColor}" />
      <path d="${LOGO_PATH}" fill="${logoColor}"
        transform="translate(50 50) scale(${logoScale}) translate(-50 -49)" />
    </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(opaqueColor !== undefined && { background: opaqueColor })
    .png({ compressionLevel: 9 })
    .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, options] of Object.entries(ICONS)) void writeIcon(name, options);
