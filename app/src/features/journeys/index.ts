import { type Feature, lazyScreen } from '../../navigation';
import { JourneyOfRide, PressingJourneys } from './fills';
import { CrossingQuote } from './narrows/CrossingQuote';
import { ShipLink } from './ship/ShipCard';
import { SlotFit } from './ship/SlotFit';
import { TourRides } from './tour/TourRides';
import { TourRideScreen } from './tour/TourRideScreen';

declare module '../../navigation/feature' {
  interface Screens {
    /** `id` is the tour booking's. */
    TourRide: { id: string };
    ConsoleCrossings: undefined;
    ConsoleNewCrossing: undefined;
    ConsoleCrossing: { id: string };
  }
}

const loadConsole = (): Promise<typeof import('./console')> => import('./console');

export const journeys: Feature = {
  screens: {
    TourRide: { component: TourRideScreen, path: 'tour-bookings/:id/ride', audience: 'account' },
    ConsoleCrossings: {
      component: lazyScreen(loadConsole, 'CrossingsScreen'),
      path: 'console/crossings',
      audience: 'operator',
    },
    ConsoleNewCrossing: {
      component: lazyScreen(loadConsole, 'NewCrossingScreen'),
      path: 'console/crossings/new',
      audience: 'operator',
    },
    ConsoleCrossing: {
      component: lazyScreen(loadConsole, 'EditCrossingScreen'),
      path: 'console/crossings/:id',
      audience: 'operator',
    },
  },
  fills: {
    homeLead: PressingJourneys,
    home: ShipLink,
    crossingQuote: CrossingQuote,
    scheduledRide: JourneyOfRide,
    matchingRide: JourneyOfRide,
    liveTrip: JourneyOfRide,
    endedRide: JourneyOfRide,
    tourSlot: SlotFit,
    tourBooking: TourRides,
    consoleSetup: lazyScreen(loadConsole, 'CrossingsRow'),
  },
};
