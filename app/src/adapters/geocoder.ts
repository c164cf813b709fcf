import type { Geocoder } from '../ports';

export const createGeocoder = (): Geocoder => ({ search: () => [] });
