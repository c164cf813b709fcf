import { defineRefusals } from '../protocol';

export const photoRefusals = defineRefusals({
  NOT_A_PHOTO: [422, 'This file is not a photo, or it is damaged. Choose a JPEG, PNG or WebP'],
  HEIC_PHOTO: [422, 'HEIC photos cannot be read. Export it as a JPEG and choose that'],
  PHOTO_TOO_LARGE: [413, 'A photo can have at most {limit}'],
});
