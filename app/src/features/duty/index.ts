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

const loadScreens = (): Promise<typeof import('./screens')> => import('./screens');

export const duty: Feature = {
  tab: {
    name: 'Drive',
    path: 'drive',
    audience: 'account',
    icon: Gauge,
    label: { en: 'Drive', es: 'Conducir' },
    component: lazyScreen(loadScreens, 'DriverHomeScreen'),
    useIsShown: useMayDrive,
    useBadge: () => (useDriver().data?.offer ? 1 : 0),
  },
  screens: {
    DriverTrip: {
      component: lazyScreen(loadScreens, 'DriverTripScreen'),
      path: 'drive/trips/:id',
      audience: 'account',
    },
    Earnings: {
      component: lazyScreen(loadScreens, 'EarningsScreen'),
      path: 'drive/earnings',
      audience: 'account',
    },
    ComingRides: {
      component: lazyScreen(loadScreens, 'ComingRidesScreen'),
      path: 'drive/coming',
      audience: 'account',
    },
  },
  Watcher: DutyWatcher,
};
