import { photoRefusals, type PhotoSize } from '@island-ride/core/photos';
import pLimit from 'p-limit';
import sharp from 'sharp';

/** Above the 108 of the largest phone cameras whose files fit in an upload. */
const MAX_MEGAPIXELS = 120;
const LONGEST_SIDE: Record<PhotoSize, number> = { small: 720, large: 1600 };

/** sharp calls AVIF `heif`. */
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];
const HEIC_BRAND = /^ftyphe[iv]/;

/** sharp works on the four threads that also look up hosts, compress answers and write the log. */
const inTurn = pLimit(2);

function refuseUnreadable(): never {
  throw photoRefusals.NOT_A_PHOTO();
}

/** sharp writes no metadata unless it is asked to, so the camera's position is left behind. */
function shrink(original: Buffer, size: PhotoSize): Promise<Buffer> {
  // Many phones write JPEGs that raise harmless warnings.
  return sharp(original, { autoOrient: true, failOn: 'error' })
    .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: 'inside', withoutEnlargement: true })
    .webp()
    .toBuffer()
    .catch(refuseUnreadable);
}

export async function resizePhoto(file: Blob): Promise<Record<PhotoSize, Buffer>> {
  const original = Buffer.from(await file.arrayBuffer());
  if (original.length === 0) refuseUnreadable();
  if (HEIC_BRAND.test(original.toString('latin1', 4, 12))) throw photoRefusals.HEIC_PHOTO();

  // Only the header is read here, so a small file that unpacks to gigabytes costs nothing.
  const { format, width, height } = await sharp(original, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (!FORMATS.includes(format)) refuseUnreadable();
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw photoRefusals.PHOTO_TOO_LARGE({ limit: `${MAX_MEGAPIXELS} MP` });
  }
  return inTurn(async () => ({
    small: await shrink(original, 'small'),
    large: await shrink(original, 'large'),
  }));
}
