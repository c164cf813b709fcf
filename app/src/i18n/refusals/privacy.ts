import type { privacyRefusals } from '@island-ride/core/privacy';
import type { Wordings } from './wordings';

export const privacy: Wordings<typeof privacyRefusals> = { en: {}, es: {} };
