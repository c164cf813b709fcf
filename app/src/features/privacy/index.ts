import type { Feature } from '../../navigation';

export const privacy: Feature = {};
