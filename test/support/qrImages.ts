import QRCode from 'qrcode';
import sharp from 'sharp';

/**
 * An SVG group that holds one code, `side` pixels wide. `isPayMeStyle` draws red dots, rounded
 * finder patterns, a logo in the middle and a badge over the alignment pattern.
 */
function drawCode({ payload, x, y, side, color, isPayMeStyle = false, dotRadius = 0.42 }) {
  const { modules } = QRCode.create(payload, { errorCorrectionLevel: isPayMeStyle ? 'H' : 'M' });
  const { size } = modules;
  const fill = color ?? (isPayMeStyle ? '#db0011' : 'black');
  const shapes = [];
  for (let row = 0; row < size; row++) {
    for (let column = 0; column < size; column++) {
      if (!modules.get(row, column)) continue;
      shapes.push(
        isPayMeStyle
          ? `<circle cx="${column + 0.5}" cy="${row + 0.5}" r="${dotRadius}"/>`
          : `<rect x="${column}" y="${row}" width="1" height="1" shape-rendering="crispEdges"/>`,
      );
    }
  }
  if (isPayMeStyle) {
    const drawFinder = (left, top) => `<g transform="translate(${left} ${top})">
      <rect width="7" height="7" fill="white"/>
      <rect x="0.5" y="0.5" width="6" height="6" rx="1.8" fill="none" stroke="${fill}"/>
      <rect x="2" y="2" width="3" height="3" rx="0.9"/></g>`;
    shapes.push(
      drawFinder(0, 0) + drawFinder(size - 7, 0) + drawFinder(0, size - 7),
      `<circle cx="${size / 2}" cy="${size / 2}" r="${size / 7}" fill="#2f7bd0" stroke="white"/>`,
      `<rect x="${size - 7}" y="${size - 7}" width="7" height="7" fill="white"/>`,
      `<rect x="${size - 5}" y="${size - 5}" width="5" height="5" rx="1"/>`,
    );
  }
  return `<g fill="${fill}" transform="translate(${x} ${y}) scale(${side / size})">${shapes.join('')}</g>`;
}

/** A PNG of `codes` on a plain ground, with a row of dashes that stands for text. */
export function drawPicture(codes, { width = 600, height = 1000, background = 'white' } = {}) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${background}"/>
    <path d="M40 24H${width - 40}" stroke="gray" stroke-width="16" stroke-dasharray="9 4 21 6 3 12"/>
    ${codes.map(drawCode).join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** A PNG like a payment app's screenshot. */
export function drawScreenshot(payload, { background, ...style } = {}) {
  return drawPicture([{ payload, x: 90, y: 250, side: 420, ...style }], { background });
}

/** A PNG of a card with the codes in two columns. */
export function drawCard(payloads, style = {}) {
  const codes = payloads.map((payload, index) => ({
    payload,
    x: 60 + 500 * (index % 2),
    y: 80 + 500 * Math.floor(index / 2),
    side: 420,
    ...style,
  }));
  return drawPicture(codes, {
    width: 40 + 500 * Math.min(2, codes.length),
    height: 60 + 500 * Math.ceil(codes.length / 2),
  });
}

/**
 * A JPEG of `picture` lying on a ribbed seat, half in shadow. `coverage` is its share of the
 * photo's width, `tilt` the perspective, and `bend` the sag of its middle as a share of its width.
 */
export async function photographPicture(picture, options = {}) {
  const { coverage = 0.7, degrees = 8, tilt = 0.15, bend = 0, blur = 0.8, noise = 8 } = options;
  const { width = 1200, height = 1600, shadow = 0.65 } = options;
  const { data, info } = await sharp(picture)
    .resize(Math.round(coverage * width * 1.5))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const cosine = Math.cos((degrees * Math.PI) / 180) / (coverage * width);
  const sine = Math.sin((degrees * Math.PI) / 180) / (coverage * width);
  const pixels = new Uint8ClampedArray(width * height * 3);
  let seed = 1;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const across = (x - width / 2) * cosine + (y - height / 2) * sine;
      const down = (y - height / 2) * cosine - (x - width / 2) * sine;
      const depth = 1 + tilt * (across + down / 2);
      const u = across / depth;
      const column = (u + 0.5) * info.width;
      const row = (down / depth + bend * (4 * u * u - 1)) * info.width + info.height / 2;
      const isOnCard =
        depth > 0 && column >= 0 && column < info.width && row >= 0 && row < info.height;
      const light = x + y / 3 > 0.75 * width ? shadow : 0.9;
      seed = (seed * 16807) % 2147483647;
      for (let channel = 0; channel < 3; channel++) {
        const value = isOnCard
          ? data[((row | 0) * info.width + (column | 0)) * 3 + channel]
          : 60 + (y % 30);
        pixels[(y * width + x) * 3 + channel] = value * light + noise * (seed / 2 ** 30 - 1);
      }
    }
  }
  return sharp(Buffer.from(pixels.buffer), { raw: { width, height, channels: 3 } })
    .blur(blur)
    .jpeg()
    .toBuffer();
}
