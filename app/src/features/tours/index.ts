import type { Feature } from '../../navigation';

declare module '../../navigation/feature' {
  interface Screens {
    TourBooking: { id: string };
  }
}

export const tours: Feature = {};
