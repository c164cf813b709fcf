import type { Tour, TourBooking, TourSlot } from '@island-ride/core/tours';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { consolePages, type Feature, lazyScreen } from '../../navigation';
import { TourBookingsWatcher } from './bookings/keeping';

export { useTourBookings } from './bookings/keeping';
export { TourBookingList } from './bookings/TourBookingList';

declare module '../../navigation/feature' {
  interface Screens {
    Tour: { id: string };
    TourBooking: { id: string };
    ConsoleTours: { view?: 'tours' | 'slots' | 'bookings' | 'refunds' } | undefined;
    ConsoleNewTour: undefined;
    ConsoleTour: { id: string };
    ConsoleEditTour: { id: string };
    ConsoleNewSlots: { id: string };
    ConsoleSlot: { id: string };
    ConsoleTourBooking: { id: string };
  }
  interface Slots {
    /** A line under each time that a tour can be booked for. */
    tourSlot: { tour: Tour; slot: TourSlot };
    /** Under a booking's summary, whatever its status. */
    tourBooking: { booking: TourBooking };
  }
}

const consolePage = consolePages(() => import('./console'));

const loadEveryday = (): Promise<typeof import('./everyday')> => import('./everyday');

export const tours: Feature = {
  tab: {
    name: 'Tours',
    path: 'tours',
    audience: 'visitor',
    icon: TreePalm,
    label: { en: 'Tours', es: 'Tours' },
    component: lazyScreen(loadEveryday, 'ToursScreen'),
  },
  screens: {
    Tour: {
      component: lazyScreen(loadEveryday, 'TourScreen'),
      path: 'tours/:id',
      over: 'Tours',
      audience: 'visitor',
    },
    TourBooking: {
      component: lazyScreen(loadEveryday, 'TourBookingScreen'),
      path: 'tour-bookings/:id',
      over: 'Bookings',
      audience: 'account',
    },
    ConsoleTours: consolePage('ConsoleToursScreen', 'tours'),
    ConsoleNewTour: consolePage('NewTourScreen', 'tours/new'),
    ConsoleTour: consolePage('ConsoleTourScreen', 'tours/:id'),
    ConsoleEditTour: consolePage('EditTourScreen', 'tours/:id/edit'),
    ConsoleNewSlots: consolePage('NewSlotsScreen', 'tours/:id/new-slots'),
    ConsoleSlot: consolePage('GuestListScreen', 'slots/:id'),
    ConsoleTourBooking: consolePage('GuestScreen', 'tour-bookings/:id'),
  },
  Watcher: TourBookingsWatcher,
};
