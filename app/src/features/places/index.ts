import type { Feature } from '../../navigation';

export const places: Feature = {};
