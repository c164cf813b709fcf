import { DAY } from '@island-ride/core/time';
import sharp from 'sharp';
import { expect } from 'vitest';
import { outcome, test } from '../support/test';
import { scheduleTour } from '../support/tours';

const plain = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });

async function upload(world, bytes) {
  const { api } = await world.operator();
  return (await api.photos.upload({ file: new File([bytes], 'photo.jpg') })).photoUrl;
}

test('a portrait phone photo with an EXIF rotation and position comes out upright, without it', async ({
  world,
}) => {
  const leftHalf = { input: await plain(1000, 1000, 'white').png().toBuffer(), left: 0, top: 0 };
  const onItsSide = await plain(2000, 1000, 'black')
    .composite([leftHalf])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '17/1 17/1 38/1' } })
    .jpeg()
    .toBuffer();
  const url = world.url + (await upload(world, onItsSide));

  for (const [query, width, height] of [
    ['', 800, 1600],
    ['?size=small', 360, 720],
  ]) {
    const response = await fetch(url + query);
    const photo = sharp(await response.arrayBuffer());
    const { exif, xmp, ...facts } = await photo.metadata();
    const pixels = await photo.raw().toBuffer();
    expect(facts).toMatchObject({ format: 'webp', width, height });
    expect([exif, xmp]).toEqual([undefined, undefined]);
    expect(pixels.at(0) - pixels.at(-1), 'the white half is on top').toBeGreaterThan(200);
    expect(response.headers.get('cache-control')).toContain('immutable');
  }
});

test('what cannot be used as a photo is refused with its cause, and nothing is stored', async ({
  world,
}) => {
  const jpeg = await plain(400, 400).jpeg().toBuffer();
  const vast = Buffer.from(jpeg);
  const sizeAt = vast.indexOf('ffc0', 0, 'hex') + 5;
  vast.writeUInt16BE(30_000, sizeAt);
  vast.writeUInt16BE(30_000, sizeAt + 2);
  const cases = [
    ['', 'NOT_A_PHOTO'],
    ['name,price', 'NOT_A_PHOTO'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'NOT_A_PHOTO'],
    [jpeg.subarray(0, jpeg.length / 2), 'NOT_A_PHOTO'],
    ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'HEIC_PHOTO'],
    [vast, 'PHOTO_TOO_LARGE'],
    [Buffer.alloc(20 * 1024 * 1024 + 1), 'TOO_LARGE'],
  ];
  for (const [bytes, code] of cases) expect(await outcome(upload(world, bytes))).toBe(code);
  expect(await world.db.selectFrom('photos').select('id').execute()).toEqual([]);
  expect(await outcome(upload(world, Buffer.concat([jpeg], 20 * 1024 * 1024)))).toBe('OK');
});

test('a photo that nothing uses is purged after a week', async ({ world }) => {
  const png = await plain(9, 9).png().toBuffer();
  const [used, unused] = [await upload(world, png), await upload(world, png)];
  const { tour, office } = await scheduleTour(world, { photoUrl: used });
  const statuses = () =>
    Promise.all([used, unused].map(async (url) => (await fetch(world.url + url)).status));

  await world.clock.advance(6 * DAY);
  await office.console.edit({ id: tour.id, title: 'Sunset sail' });
  expect(await statuses()).toEqual([200, 200]);
  await world.clock.advance(DAY);
  expect(await statuses()).toEqual([200, 404]);
  expect(await outcome(office.console.edit({ id: tour.id, photoUrl: unused }))).toBe(
    'INVALID_INPUT',
  );
});
