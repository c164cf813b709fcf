import type { Feature } from '../../navigation';

export const journeys: Feature = {};
