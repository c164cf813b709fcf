import type { Feature } from '../../navigation';

declare module '../../navigation/feature' {
  interface Screens {
    Order: { id: string };
  }
}

export const store: Feature = {};
