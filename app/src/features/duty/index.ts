import type { Ride } from '@island-ride/core/rides';
import Gauge from 'lucide-react-native/icons/gauge';
import { type Feature, lazyScreen } from '../../navigation';
import { useDriver } from '../drivers';
import { DutyWatcher } from './DutyWatcher';
import { useMayDrive } from './useMayDrive';

export { reportWhileUnwatched } from './reporting/unwatched';

declare module '../../navigation/feature' {
  interface Screens {
    DriverTrip: { id: string };
    Earnings: undefined;
    ComingRides: undefined;
  }
  interface Slots {
    /** Icon buttons at the top of a driver's trip, while it is under way and after it has ended. */
    driverTripActions: { ride: Ride };
  }
}

const load = (): Promise<typeof import('./screens')> => import('./screens');

export const duty: Feature = {
  tab: {
    name: 'Drive',
    path: 'drive',
    audience: 'account',
    icon: Gauge,
    label: { en: 'Drive', es: 'Conducir' },
    component: lazyScreen(load, 'DriverHomeScreen'),
    useIsShown: useMayDrive,
    useBadge: () => (useDriver().data?.offer ? 1 : 0),
  },
  screens: {
    DriverTrip: {
      component: lazyScreen(load, 'DriverTripScreen'),
      path: 'drive/trips/:id',
      audience: 'account',
    },
    Earnings: {
      component: lazyScreen(load, 'EarningsScreen'),
      path: 'drive/earnings',
      audience: 'account',
    },
    ComingRides: {
      component: lazyScreen(load, 'ComingRidesScreen'),
      path: 'drive/coming',
      audience: 'account',
    },
  },
  Watcher: DutyWatcher,
};
