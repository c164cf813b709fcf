import type { tourRefusals } from '@island-ride/core/tours';
import type { Wordings } from './wordings';

export const tours: Wordings<typeof tourRefusals> = { en: {}, es: {} };
