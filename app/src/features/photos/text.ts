import { translated } from '@island-ride/core/language';

export const photosText = translated({
  en: { photo: 'Photo', add: 'Add a photo', change: 'Change photo', remove: 'Remove photo' },
  es: { photo: 'Foto', add: 'Añadir una foto', change: 'Cambiar foto', remove: 'Quitar foto' },
});
