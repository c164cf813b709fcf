import { consolePages, type Feature, lazyScreen } from '../../navigation';
import { JourneyOfRide, PressingJourneys } from './fills';
import { CrossingQuote } from './narrows/CrossingQuote';
import { ShipLink } from './ship/ShipCard';
import { SlotFit } from './ship/SlotFit';
import { TourRides } from './tour/TourRides';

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
const consolePage = consolePages(loadConsole);

export const journeys: Feature = {
  screens: {
    TourRide: {
      component: lazyScreen(() => import('./everyday'), 'TourRideScreen'),
      path: 'tour-bookings/:id/ride',
      audience: 'account',
    },
    ConsoleCrossings: consolePage('CrossingsScreen', 'crossings'),
    ConsoleNewCrossing: consolePage('NewCrossingScreen', 'crossings/new'),
    ConsoleCrossing: consolePage('EditCrossingScreen', 'crossings/:id'),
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
