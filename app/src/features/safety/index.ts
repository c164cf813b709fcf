import type { Feature } from '../../navigation';

export const safety: Feature = {};
