import type { MapKit } from '../../ports';

export const createMap = (_serverUrl: string): MapKit => ({ View: () => null, Marker: () => null });
