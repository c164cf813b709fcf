import type { operatorRefusals } from '@island-ride/core/operator';
import type { Wordings } from './wordings';

export const operator: Wordings<typeof operatorRefusals> = { en: {}, es: {} };
