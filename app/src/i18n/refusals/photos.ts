import type { photoRefusals } from '@island-ride/core/photos';
import type { Wordings } from './wordings';

export const photos: Wordings<typeof photoRefusals> = {
  en: {
    NOT_A_PHOTO: 'This file is not a photo, or it is damaged. Choose a JPEG, PNG or WebP.',
    HEIC_PHOTO: 'HEIC photos cannot be read. Export it as a JPEG and choose that.',
    PHOTO_TOO_LARGE: 'A photo can have at most {limit}. Choose a smaller one.',
  },
  es: {
    NOT_A_PHOTO: 'Este archivo no es una foto o está dañado. Elige un JPEG, PNG o WebP.',
    HEIC_PHOTO: 'No se pueden leer fotos HEIC. Expórtala como JPEG y elige esa copia.',
    PHOTO_TOO_LARGE: 'Una foto puede tener como máximo {limit}. Elige una más pequeña.',
  },
};
