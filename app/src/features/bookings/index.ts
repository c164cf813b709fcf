import type { Feature } from '../../navigation';

export const bookings: Feature = {};
