import type { journeyRefusals } from '@island-ride/core/journeys';
import type { Wordings } from './wordings';

export const journeys: Wordings<typeof journeyRefusals> = { en: {}, es: {} };
