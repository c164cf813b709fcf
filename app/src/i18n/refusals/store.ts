import type { storeRefusals } from '@island-ride/core/store';
import type { Wordings } from './wordings';

export const store: Wordings<typeof storeRefusals> = { en: {}, es: {} };
