import type { Point } from '@island-ride/core/places';

export interface FoundPlace extends Point {
  name: string;
  locality: string;
}

export interface Geocoder {
  search: (query: string, near: Point | null, limit: number) => FoundPlace[];
}
