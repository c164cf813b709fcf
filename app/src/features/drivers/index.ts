import type { Feature } from '../../navigation';

export const drivers: Feature = {};
