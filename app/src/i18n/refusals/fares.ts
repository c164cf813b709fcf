import type { fareRefusals } from '@island-ride/core/fares';
import type { Wordings } from './wordings';

export const fares: Wordings<typeof fareRefusals> = { en: {}, es: {} };
