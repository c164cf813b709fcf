import type { Feature } from '../../navigation';

export const desk: Feature = {};
