import type { photoRefusals } from '@island-ride/core/photos';
import type { Wordings } from './wordings';

export const photos: Wordings<typeof photoRefusals> = { en: {}, es: {} };
