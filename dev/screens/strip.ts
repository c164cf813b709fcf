import sharp from 'sharp';
import { PHONE } from './views';

export const STRIP_SHOTS = ['Home', 'Ride.accepted', 'Tours', 'Store', 'Drive.offer'];

const GAP = 24;
const { width, height } = PHONE;

function outline(paint: string): Buffer {
  return Buffer.from(
    `<svg width="${width}" height="${height}"><rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="28" ${paint}/></svg>`,
  );
}

function rounded(picture: string): Promise<Buffer> {
  return sharp(picture)
    .composite([
      { input: outline('fill="#000"'), blend: 'dest-in' },
      { input: outline('fill="none" stroke="#74827F" stroke-width="2"') },
    ])
    .toBuffer();
}

/** The README's picture: phone screens side by side. */
export async function writeStrip(pictures: string[], path: string): Promise<void> {
  const screens = await Promise.all(pictures.map(rounded));
  const size = { width: screens.length * (width + GAP) - GAP, height };
  await sharp({ create: { ...size, channels: 4, background: 'transparent' } })
    .composite(screens.map((input, index) => ({ input, top: 0, left: index * (width + GAP) })))
    .png({ palette: true })
    .toFile(path);
}
