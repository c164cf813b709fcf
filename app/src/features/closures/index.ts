import type { Feature } from '../../navigation';

export const closures: Feature = {};

export const ClosureBanner = (): null => null;
