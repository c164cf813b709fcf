import type { User } from '@island-ride/core/accounts';
import { accounts } from '../features/accounts';
import { bookings } from '../features/bookings';
import { desk } from '../features/desk';
import { drivers } from '../features/drivers';
import { duty } from '../features/duty';
import { fares } from '../features/fares';
import { journeys } from '../features/journeys';
import { notifications } from '../features/notifications';
import { operator } from '../features/operator';
import { places } from '../features/places';
import { privacy } from '../features/privacy';
import { rides } from '../features/rides';
import { safety } from '../features/safety';
import { store } from '../features/store';
import { tours } from '../features/tours';
import type { Feature, TabName } from './feature';

/** Tabs, and whatever fills a slot, show in this order. */
export const FEATURES: readonly Feature[] = [
  accounts,
  notifications,
  places,
  fares,
  drivers,
  duty,
  rides,
  tours,
  store,
  bookings,
  journeys,
  safety,
  desk,
  operator,
  privacy,
];

export const TABS = FEATURES.flatMap(({ tab }) => tab ?? []);

export const SCREENS = FEATURES.flatMap(({ screens = {} }) =>
  Object.entries(screens).map(([name, screen]) => ({ name, ...screen })),
);

export function firstTab(user: User | null): TabName {
  return user?.role === 'driver' ? 'Drive' : 'Home';
}
