import type { Feature } from '../../navigation';

export const operator: Feature = {};
