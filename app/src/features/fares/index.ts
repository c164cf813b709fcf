import type { Feature } from '../../navigation';

export const fares: Feature = {};
