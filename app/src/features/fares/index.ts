import type { Feature } from '../../navigation';

export { FareBreakdown } from './FareBreakdown';

export const fares: Feature = {};
