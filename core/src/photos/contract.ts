import { type } from 'arktype';
import { ById, route } from '../protocol';

export const MAX_PHOTO_MEGABYTES = 20;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;

/** What an upload answered, which is a path on this server. Empty for no photo. */
export const PhotoUrl = type(/^(\/photos\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})?$/).describe(
  'the address of an uploaded photo',
);

const PhotoSize = type("'small' | 'large'");
export type PhotoSize = typeof PhotoSize.infer;

export const photosContract = {
  upload: route('operator', 'POST /operator/photos', {
    summary: 'Store a photo: upright, resized and without its metadata',
    input: type({ file: 'File' }),
    output: type({ photoUrl: 'string' }),
    maxBytes: MAX_PHOTO_BYTES,
  }),
  get: route('anyone', 'GET /photos/{id}', {
    summary: 'A photo as WebP, large unless the small one is asked for',
    input: ById.merge({ 'size?': PhotoSize }),
    output: type('Blob'),
    cache: 'public, max-age=31536000, immutable',
  }),
};
